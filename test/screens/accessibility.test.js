import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { LEDGER_SCENARIOS } from '../ledgerScenarios';
import { renderApp } from '../renderApp';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch'];

test.each([
  '/',
  '/funds',
  '/settings',
  '/prices',
  '/securities/alpha',
  '/securities/alpha/edit',
  '/securities/alpha/record?side=sell',
  '/securities/alpha/trades/alpha-1',
])('every control at %s has a role and a name', async (url) => {
  await renderApp({ positions: LEDGER_SCENARIOS.lossThroughout, url });

  const controls = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.accessible, {
    deep: false,
  }).filter((element) => element.props.onClick && !isHiddenFromAccessibility(element));

  expect(controls.length).toBeGreaterThan(1);
  for (const control of controls) {
    expect(CONTROL_ROLES).toContain(control.props.role);
    expect(control).toHaveAccessibleName();
  }
});
