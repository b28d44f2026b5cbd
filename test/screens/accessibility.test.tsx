import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SAMPLE } from '../../dev/registry/sampleVehicles';
import { CrashBoundary } from '../../src/components/CrashBoundary';
import { aPhone, launch, tap } from '../support/app';
import { aVehicle } from '../support/vehicles';

const HEBREW = /[א-ת]/;
const car = aVehicle({
  plate: String(SAMPLE.troubledCar),
  dates: { compulsory_ins: '2027-02-01', service: '2027-03-01' },
});

test.each([
  ['Home', []],
  ['Scan', ['סרקו']],
  ['My Vehicles', ['הרכבים שלי']],
  ['Add Vehicle', ['הרכבים שלי', 'הוספת רכב']],
  ['Vehicle', [/TUCSON/]],
  ['Report', [/TUCSON/, 'צפייה בדוח']],
  ['Settings', ['הגדרות']],
])('whatever can be pressed on %s has a role and a Hebrew label', async (_, path) => {
  await launch(aPhone([car]));
  for (const step of path) await tap(step);

  const pressable = screen.root.findAll(
    (node) => node.type === 'View' && node.props.onClick && !isHiddenFromAccessibility(node),
  );
  const labelled = screen.getAllByRole(/^(button|tab|radio|switch)$/, { name: HEBREW });
  expect(pressable.length).toBeGreaterThan(2);
  expect(pressable.filter((node) => !labelled.includes(node))).toHaveLength(0);
});

test('a render error shows a friendly screen with a way back', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  let isBroken = true;
  function Screen() {
    if (isBroken) throw new Error('broken');
    return <Text>home</Text>;
  }
  render(
    <CrashBoundary>
      <Screen />
    </CrashBoundary>,
  );
  expect(screen.getByText('משהו השתבש')).toBeOnTheScreen();

  isBroken = false;
  await tap('חזרה למסך הראשי');
  expect(screen.getByText('home')).toBeOnTheScreen();
});
