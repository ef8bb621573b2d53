import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  // One bundle: after a deployment, an open tab could no longer load the chunks of its own version.
  build: { chunkSizeWarningLimit: 1000 },
});
