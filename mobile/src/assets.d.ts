declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}

declare module '*.wasm' {
  /** The URL of the bundled file. */
  const url: string;
  export default url;
}
