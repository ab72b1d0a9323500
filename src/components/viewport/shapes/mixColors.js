export * from '../../../modeling/shapes/mixColors';
