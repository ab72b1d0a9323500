import { render, screen } from '@testing-library/react-native';
import { DesignStepIndicator } from '../DesignStepIndicator';

test('announces the current step and its position', () => {
  render(<DesignStepIndicator currentStepId="prototype" />);
  expect(screen.getByLabelText('Step 4 of 5: Prototype')).toBeOnTheScreen();
});

test('names the steps unless it is compact', () => {
  render(<DesignStepIndicator currentStepId="test" />);
  expect(screen.getByText('Empathise')).toBeOnTheScreen();
  screen.rerender(<DesignStepIndicator isCompact currentStepId="test" />);
  expect(screen.queryByText('Empathise')).toBeNull();
});
