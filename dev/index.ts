import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import type * as AppModule from '@/startup/app';
import { emulateFontScale } from './emulate-font-scale';
import type * as ServicesModule from './services/create-preview-services';
import { suppressGhostClicks } from './suppress-ghost-clicks';

emulateFontScale();
suppressGhostClicks();

/* eslint-disable @typescript-eslint/no-require-imports --
   Skia's modules read the CanvasKit global when they are evaluated, so they load after it. */
void LoadSkiaWeb({ locateFile: () => canvasKitWasm }).then(() => {
  const { App }: typeof AppModule = require('@/startup/app');
  const {
    createPreviewServices,
  }: typeof ServicesModule = require('./services/create-preview-services');
  registerRootComponent(() => createElement(App, { createServices: createPreviewServices }));
});
