import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import ts from 'typescript-eslint'

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**']

/** Imports point one way: routes → features → offline → api, components → shared. */
const mayNotImport = (files, regex, message) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
})
const appLayer = (folders, above) =>
  mayNotImport(
    folders.map((folder) => `apps/mobile/src/${folder}/**`),
    `^(@/|(\\.\\./)+)(${above.join('|')})(/|$)|^@business-day/api`,
    `${folders.join(', ')} may not import ${above.join(', ')} or the server.`,
  )

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'test-results']),
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  { files: ['apps/mobile/{app,src}/**'], ...reactHooks.configs.flat.recommended },
  {
    files: ['apps/mobile/{app,src}/**'],
    ignores: [...tests, 'apps/mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    files: [...tests, 'apps/mobile/*.js'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport(
    ['packages/shared/**'],
    '^(node:|react|expo|@nestjs|@business-day/)|/apps/',
    'The shared package runs on both phone and server, so it imports neither.',
  ),
  mayNotImport(
    ['apps/api/**'],
    '^(react|expo|@business-day/mobile)|/mobile/',
    'The API imports only shared.',
  ),
  mayNotImport(
    ['apps/mobile/app/**'],
    '^@/(api|offline|platform)',
    'A route only renders a screen.',
  ),
  appLayer(['features', 'providers'], ['app']),
  appLayer(['offline'], ['app', 'features', 'providers']),
  appLayer(['api'], ['app', 'features', 'providers', 'offline']),
  appLayer(['components', 'platform', 'theme'], ['app', 'features', 'providers', 'offline', 'api']),
)
