import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';
import { space, TARGET, useColours } from './theme.ts';
import { Touch } from './Touch.tsx';

export interface Column {
  title: string;
  width: number;
  /** Takes the table's spare width. */
  grow?: boolean;
  align?: 'right';
}

export interface TableRow {
  key: string;
  cells: ReactNode[];
  /** The whole row can be clicked, and the cell of this index is its button for a keyboard. */
  press?: { cell: number; label: string; run: () => void };
  isTotal?: boolean;
  /** Belongs with the row above, so no line parts them. */
  continues?: boolean;
}

/** Scrolls sideways when its columns do not fit. */
export function Table({
  label,
  columns,
  rows,
}: {
  label: string;
  columns: Column[];
  rows: TableRow[];
}): ReactNode {
  const colours = useColours();
  const minWidth = columns.reduce((sum, { width }) => sum + width, 2 * space.s);
  const sizeOf = ({ width, grow }: Column): object => ({ width, flexGrow: grow ? 1 : 0 });
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={{ minWidth, width: '100%' }}>
      <View role="table" aria-label={label} style={styles.table}>
        <Row role="row" gap="none" style={styles.row}>
          {columns.map((column) => (
            <View key={column.title} role="columnheader" style={[styles.cell, sizeOf(column)]}>
              <Text size="label" colour="muted" align={column.align}>
                {column.title}
              </Text>
            </View>
          ))}
        </Row>
        {rows.map(({ key, cells, press, isTotal, continues }) => (
          <Pressable
            key={key}
            role="row"
            tabIndex={-1}
            accessible={false}
            onPress={press?.run}
            style={[
              styles.row,
              {
                borderTopWidth: continues ? 0 : 1,
                borderColor: colours.line,
                cursor: press ? 'pointer' : 'auto',
              },
              isTotal && { backgroundColor: colours.ground },
            ]}
          >
            {columns.map((column, index) => {
              const cell = cells[index];
              const isButton = press?.cell === index;
              const content =
                typeof cell === 'string' ? (
                  <Text
                    size={isTotal || isButton ? 'strong' : 'body'}
                    colour={isButton ? 'accent' : 'ink'}
                    align={column.align}
                  >
                    {cell}
                  </Text>
                ) : (
                  cell
                );
              return (
                <View
                  key={column.title}
                  role="cell"
                  style={[!isButton && styles.cell, sizeOf(column)]}
                >
                  {isButton ? (
                    <Touch onPress={press.run} aria-label={press.label} style={styles.cell}>
                      {content}
                    </Touch>
                  ) : (
                    content
                  )}
                </View>
              );
            })}
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    paddingHorizontal: space.s,
  },
  cell: { padding: space.s, justifyContent: 'center' },
});
