export * from '../../../modeling/shapes/sceneColors';
