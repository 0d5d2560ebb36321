// The package declares types for its root only, which would bundle all of its components.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
