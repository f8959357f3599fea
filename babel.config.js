// Outlining moves a callback out of the worklet that uses it, where the UI thread cannot call it.
const REACT_COMPILER_OPTIONS = { environment: { enableFunctionOutlining: false } };

module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: [
      [
        'babel-preset-expo',
        { jsxImportSource: 'nativewind', 'react-compiler': REACT_COMPILER_OPTIONS },
      ],
      'nativewind/babel',
    ],
  };
};
