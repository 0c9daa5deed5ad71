declare module 'opencc-js/dict/*' {
  /** Entries are separated by `|`, and a form from its counterparts by spaces. */
  const table: string;
  export default table;
}
