export { analyzePrint } from './analyzePrint';
export { buildSceneSolid } from './buildSceneSolid';
export { createStlExport, runAllSteps } from './createStlExport';
export { ExportError, MAX_EXPORT_TRIANGLES } from './ExportError';
export { findLooseParts } from './looseParts';
export {
  getPrintabilityWarnings,
  MAX_PRINT_SIZE_MM,
  MIN_PRINT_SIZE_MM,
} from './printability';
