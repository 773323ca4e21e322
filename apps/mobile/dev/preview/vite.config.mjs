import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const JSX_MODULE_PATTERN =
  /(apps\/mobile\/(src|dev)|node_modules\/react-native-(modal|animatable|toast-message))\/.*\.js($|\?)/;

/** React Native code keeps JSX in `.js` files, which Vite parses as plain JavaScript by default. */
const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    JSX_MODULE_PATTERN.test(id) ? transformWithOxc(code, id, { lang: 'jsx' }) : null,
};

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [jsxInJsPlugin],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: { '.js': 'jsx' } },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'app.html', 'gallery.html'].map((page) =>
        fileURLToPath(new URL(page, import.meta.url)),
      ),
      moduleTypes: { '.js': 'jsx' },
    },
  },
  server: {
    port: 5173,
    fs: { allow: [fileURLToPath(new URL('../../../..', import.meta.url))] },
  },
}));
