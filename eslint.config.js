import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import imports from 'eslint-plugin-import';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];
const WORKSPACES = ['server', 'mobile', 'student', 'demo', 'e2e', 'bench'];

/** Within the app, a layer imports only those after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'services', 'constants'];

/** Within the server, an area imports only those after it, and none imports the files that wire them together. */
const SERVER_AREAS = ['pages', 'results', 'sitting', 'people', 'catalogue', 'platform'];

const otherWorkspaces = {
  group: WORKSPACES.flatMap((name) => [`@tracker/${name}/*`, `**/${name}/src/*`]),
  message: 'This workspace may not depend on that one; see docs/architecture.md.',
};
const serverOnlyRules = {
  group: ['@tracker/core/rules/sydney', '@tracker/core/rules/assignment-window', 'dayjs/plugin/timezone'],
  allowTypeImports: true,
  message: "dayjs's timezone plugin is unreliable on Hermes; the server sends instants and plain days.",
};
const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const forbidInApp = (folder, layers) =>
  forbid([`mobile/src/${folder}/**`], otherWorkspaces, serverOnlyRules, {
    regex: `^@/(${layers.join('|')})`,
    message: `Imports run down this list: ${APP_LAYERS.join(', ')}.`,
  });

const serverAreas = {
  files: [`server/src/{${SERVER_AREAS.join()}}/**`],
  ignores: TESTS,
  plugins: { import: imports },
  settings: { 'import/resolver': { node: { extensions: ['.ts'] } } },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        basePath: `${import.meta.dirname}/server/src`,
        zones: SERVER_AREAS.map((area, position) => ({
          target: area,
          from: '.',
          except: SERVER_AREAS.slice(position),
          message: `Imports run down this list: ${SERVER_AREAS.join(', ')}.`,
        })),
      },
    ],
  },
};

export default defineConfig(
  globalIgnores(['**/dist*/', '**/.expo/', '**/expo-env.d.ts', 'data/', 'demo-data/']),
  { ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` } } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      // tsc finds the same faults in these files, and the rule would parse every library that they import.
      'import/namespace': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement:has(> JSXAttribute[name.name="className"]) > JSXAttribute[name.name="style"] > * > ArrayExpression',
          message:
            'NativeWind appends to this array and React Compiler reuses it, so old classes stay. Pass one object.',
        },
      ],
    },
  },
  forbid(['core/**', 'student/**', 'demo/**'], otherWorkspaces),
  forbid(['server/**'], { ...otherWorkspaces, group: [...otherWorkspaces.group, '!@tracker/demo/*'] }),
  serverAreas,
  ...APP_LAYERS.slice(1).map((layer, above) =>
    forbidInApp(
      layer,
      APP_LAYERS.slice(0, above + 1).map((name) => `${name}/`),
    ),
  ),
  forbidInApp('app', ['app/']),
  forbidInApp('components/ui', ['app/', 'components/(?!ui/)']),
);
