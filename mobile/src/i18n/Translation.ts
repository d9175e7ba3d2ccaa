/** The shape of `Source` with any text as values, so that a missing key fails the type check. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
