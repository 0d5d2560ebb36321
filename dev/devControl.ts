/** A switch of a stand-in: a row of the development menu and, in the browser, a URL parameter. */
export interface DevControl {
  name: string;
  /** The first option is the stand-in's initial state. */
  options: readonly string[];
  apply(option: string): void;
}
