import canvasKitPackage from 'canvaskit-wasm/package.json';
import skiaPackage from '@shopify/react-native-skia/package.json';

it('serves the CanvasKit version that Skia depends on', () => {
  expect(canvasKitPackage.version).toBe(skiaPackage.dependencies['canvaskit-wasm']);
});
