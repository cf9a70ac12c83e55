/** The keys of the English `Messages`, with any text. A missing or extra key is a type error. */
export type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};
