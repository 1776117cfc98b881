const { readdirSync } = require('node:fs')

const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

const SOURCE = './mobile/src'
const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/tests/**']

const featureNames = readdirSync(`${__dirname}/mobile/src/features`)
const resolveInSource = (directories) => directories.map((directory) => `${SOURCE}/${directory}`)

/** In each zone, files in `target` may not import from `from`. */
const layerZones = [
  {
    target: SOURCE,
    from: './mobile/app',
    message: 'Only the router imports routes.',
  },
  {
    target: resolveInSource(['components', 'stores', 'services', 'hooks', 'lib', 'i18n']),
    from: `${SOURCE}/features`,
    message: 'Shared code may not import a feature.',
  },
  {
    target: resolveInSource(['stores', 'services', 'lib']),
    from: `${SOURCE}/components`,
    message: 'Stores, services and helpers may not import components.',
  },
  {
    target: `${SOURCE}/components/primitives`,
    from: resolveInSource(['components/foundation', 'components/composites']),
    message: 'A primitive may not import a higher component tier.',
  },
  {
    target: `${SOURCE}/components/foundation`,
    from: `${SOURCE}/components/composites`,
    message: 'A foundation component may not import a composite.',
  },
  ...featureNames.map((featureName) => ({
    target: `${SOURCE}/features/${featureName}`,
    from: `${SOURCE}/features`,
    except: [`./${featureName}`, ...featureNames.map((name) => `./${name}/index.ts`)],
    message: 'Import another feature through its index.ts, or move the code to a shared directory.',
  })),
  {
    target: './packages',
    from: ['./mobile', './content'],
    message: 'A package may not import the app or the content compiler.',
  },
]

const developmentZone = {
  target: ['./mobile', './packages', './content'],
  from: ['./dev', './e2e', './node_modules/@fanous/dev', './node_modules/@fanous/preview'],
  message: 'The release must build without dev/ and e2e/.',
}

const restrictPaths = (zones) => ['error', { basePath: __dirname, zones }]

/** NativeWind classes that behave differently on a phone than in the preview, or ignore direction. */
const FORBIDDEN_CLASSES = [
  [
    '(rtl|ltr):',
    'Direction variants always apply on a phone. Read the direction from its context.',
  ],
  ['border-[se](-|\\s|$)', 'border-s and border-e are not mirrored on a phone.'],
  ['text-(start|end)(\\s|$)', 'Use text-left or text-right, which follow the direction.'],
  ['space-[xy]-', 'space-x and space-y have no effect on a phone. Use gap-*.'],
  ['-?[mp][lr]-[\\d\\[a]', 'Use ms-, me-, ps- or pe-, which follow the direction.'],
]

const restrictedSyntax = [
  ...FORBIDDEN_CLASSES.flatMap(([pattern, message]) => [
    { selector: `Literal[value=/(^|[\\s:])${pattern}/]`, message },
    { selector: `TemplateElement[value.raw=/(^|[\\s:])${pattern}/]`, message },
  ]),
  {
    selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
    message: 'NativeWind drops a style function on a phone. Use active: classes or a style object.',
  },
  {
    selector:
      'JSXOpeningElement:matches([name.name=/^(Image|LinearGradient)$/], [name.object.name="Animated"]) > JSXAttribute[name.name="className"]',
    message: 'className is not applied to this component on every platform. Use style.',
  },
  {
    selector: 'MemberExpression[object.name="I18nManager"]',
    message: 'The direction changes without a restart. Read it from its context.',
  },
]

module.exports = defineConfig([
  globalIgnores([
    '**/*.gen.ts',
    '**/dist/',
    '**/.expo/',
    'content/build/',
    'content/.cache/',
    'dev/.state/',
    'e2e/playwright-report/',
    'e2e/test-results/',
    'mobile/android/',
    'mobile/ios/',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/mobile/tsconfig.json` } },
    },
    rules: {
      'import/no-restricted-paths': restrictPaths([...layerZones, developmentZone]),
      // tsc reports these, and parsing every dependency for them triples the lint time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TEST_FILES, rules: { 'import/no-restricted-paths': 'off' } },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] },
  },
  {
    files: ['mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'mobile/src/components/primitives/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Pressable', 'TouchableOpacity', 'TouchableHighlight', 'Button'],
          message:
            'Use components/primitives, which set the font, direction and accessibility role.',
        },
      ],
    },
  },
  {
    // A Playwright fixture must destructure its first parameter, even when it uses nothing.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
])
