export const designSteps = {
  names: {
    empathise: 'Empathise',
    define: 'Define',
    ideate: 'Ideate',
    prototype: 'Prototype',
    test: 'Test',
  },
  position: (number, count, name) => `Step ${number} of ${count}: ${name}`,
};
