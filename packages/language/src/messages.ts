/** One message in both languages. A missing translation does not compile. */
export type Message = readonly [en: string, fi: string];

export interface Messages {
  readonly [key: string]: Message | Messages;
}

/** The English texts as literal types, from which i18next checks keys and arguments. */
export type English<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Message ? Tree[Key][0] : English<Tree[Key]>;
};
