export * from '../../../modeling/shapes/outlines';
