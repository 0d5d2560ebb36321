export type Language = 'tr' | 'en';

/** The shape of `Source` in another language. Text with `%{count}` may have plural forms. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends `${string}%{count}${string}` | PluralText
    ? string | PluralText
    : Source[Key] extends string
      ? string
      : Translation<Source[Key]>;
};

interface PluralText {
  one: string;
  other: string;
}

/** The dotted path of every text in `Tree`. */
export type TextPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralText
    ? Key
    : `${Key}.${TextPath<Tree[Key]>}`;
}[keyof Tree & string];

type TextAt<Tree, Path> = Path extends `${infer Key extends keyof Tree & string}.${infer Rest}`
  ? TextAt<Tree[Key], Rest>
  : Tree[Path & keyof Tree];

type PlaceholderName<Text> = Text extends PluralText
  ? 'count' | PlaceholderName<Text['other']>
  : Text extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | PlaceholderName<Rest>
    : never;

type ValueArguments<Name extends string> = [Name] extends [never]
  ? []
  : [values: { [Key in Name]: Key extends 'count' ? number : string | number }];

/** The arguments after the key: one value for each placeholder of the text at `Path`. */
export type TextArguments<Tree, Path> = ValueArguments<PlaceholderName<TextAt<Tree, Path>>>;
