import type { ViewStyle } from 'react-native';

/** Returns the style of a white ring whose center is at its parent's top-left corner. */
export function createThumbStyle(size: number): ViewStyle {
  return {
    position: 'absolute',
    pointerEvents: 'none',
    width: size,
    height: size,
    marginLeft: -size / 2,
    marginTop: -size / 2,
    borderRadius: size / 2,
    borderWidth: 3.5,
    borderColor: 'white',
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)',
  };
}
