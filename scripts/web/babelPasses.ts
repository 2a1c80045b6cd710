import { createRequire } from 'node:module';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'rolldown';
import { inApp } from '../staleness';

const compiledParts: RegExp = createRequire(import.meta.url)(inApp('compiledParts.js'));

/** React Compiler and reanimated's worklets exist only as Babel plugins. The gestures are among the compiled parts. */
export const babelPasses: Plugin = {
  name: 'babel-passes',
  transform: {
    filter: { id: compiledParts },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        cwd: inApp(),
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          'babel-plugin-react-compiler',
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? source, map: null };
    },
  },
};
