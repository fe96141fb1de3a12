import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { action } from '../testing/person.ts';
import { sharedServer } from '../testing/shared.ts';
import { expirePositions } from './positions.ts';

const server = sharedServer();

test('a position is kept only while the firm requires it, and for 90 days', async () => {
  const owner = await server.firm();
  const data = { id: randomUUID(), position: { lat: 60.17, lon: 24.94 } };
  await owner.sync([action('entry.clockIn', '2027-01-20 07:00', data)]);
  await owner.ok('PATCH /organisation', { requireLocation: true, locationPurpose: 'Billing' });
  await owner.sync([action('entry.clockOut', '2027-01-20 11:00', data)]);
  const positionsOn = async (time) => {
    server.setTime(time);
    await expirePositions.run({}, server.services);
    return (await owner.ok(`GET /entries/${data.id}/history`)).positions;
  };
  expect(await positionsOn('2027-04-20T09:00Z')).toEqual([{ ...data.position, punch: 'out' }]);
  expect(await positionsOn('2027-04-20T11:00Z')).toEqual([]);
});
