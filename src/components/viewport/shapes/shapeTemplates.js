export * from '../../../modeling/shapes/shapeTemplates';
