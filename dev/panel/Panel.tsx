import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { Point } from '@/contract/listing';
import { formatCoordinates } from '@/lib/geo';

import { approach, findGoal, travel } from './travel';
import { simulator, type World } from '../browser/simulator';
import { TEST_LOGINS } from '../portal/logins';
import { SAMPLE_CODES, START_POINT } from '../portal/samples/guide';

/** As in frame.css. */
const DESKTOP_WIDTH = 760;
const SPEED = { walk: 3, drive: 14 };

interface SelectProps<Name extends 'access' | 'gps' | 'magnetometer'> {
  label: string;
  name: Name;
  options: Record<World[Name], string>;
}

function Select<Name extends 'access' | 'gps' | 'magnetometer'>({
  label,
  name,
  options,
}: SelectProps<Name>) {
  const value = useStore(simulator, (world) => world[name]);
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => simulator.setState({ [name]: target.value })}>
        {Object.entries<string>(options).map(([option, text]) => (
          <option key={option} value={option}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

function Position() {
  const { position, speed, gps } = useStore(simulator);
  const [hasNoGoal, setNoGoal] = useState(false);
  const towardsGoal = (go: (goal: Point) => void) => () =>
    void findGoal().then((goal) => {
      setNoGoal(!goal);
      if (goal) go(goal);
    });
  return (
    <section>
      <h2>Position</h2>
      <Select
        label="GPS"
        name="gps"
        options={{ simulated: 'Simulated', browser: 'The browser’s own', lost: 'No fix' }}
      />
      <fieldset disabled={gps !== 'simulated'}>
        {speed > 0 ? (
          <button onClick={() => simulator.setState({ speed: 0 })}>Stop</button>
        ) : (
          <>
            <button onClick={towardsGoal((goal) => travel(goal, SPEED.walk))}>Walk to cache</button>
            <button onClick={towardsGoal((goal) => travel(goal, SPEED.drive))}>
              Drive to cache
            </button>
          </>
        )}
        <button onClick={towardsGoal((goal) => approach(goal, 25))}>Jump close</button>
        <button onClick={() => simulator.setState({ position: START_POINT, speed: 0 })}>
          Return to start
        </button>
      </fieldset>
      <p>
        {hasNoGoal ? 'Download a cache first.' : 'Heads for the open cache, or the nearest one.'}
        <br />
        <code>{formatCoordinates(position, 'ddm')}</code>
      </p>
    </section>
  );
}

function Phone() {
  const { isAirplaneMode, heading } = useStore(simulator);
  return (
    <section>
      <h2>Phone</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={isAirplaneMode}
          onChange={({ target }) => simulator.setState({ isAirplaneMode: target.checked })}
        />
      </label>
      <Select
        label="Location permission"
        name="access"
        options={{
          granted: 'Granted',
          approximate: 'Approximate',
          denied: 'Denied',
          off: 'Location off',
        }}
      />
      <Select
        label="Magnetometer"
        name="magnetometer"
        options={{ working: 'Working', disturbed: 'Disturbed', absent: 'None' }}
      />
      <label>
        Heading {heading}°
        <input
          type="range"
          max={359}
          value={heading}
          onChange={({ target }) => simulator.setState({ heading: target.valueAsNumber })}
        />
      </label>
    </section>
  );
}

function Samples() {
  const allCodes = SAMPLE_CODES.map((sample) => sample.code).join(', ');
  return (
    <section>
      <h2>On the stand-in portal</h2>
      <ul>
        {SAMPLE_CODES.map(({ code, about }) => (
          <li key={code}>
            <code>{code}</code> {about}
          </li>
        ))}
      </ul>
      <button onClick={() => void navigator.clipboard.writeText(allCodes)}>Copy these codes</button>
      <p>
        Test logins: {TEST_LOGINS.map(({ name, password }) => `${name} / ${password}`).join(', ')}
      </p>
    </section>
  );
}

export function Panel() {
  if (useWindowDimensions().width < DESKTOP_WIDTH) return null;
  return (
    <aside aria-label="Simulator">
      <Phone />
      <Position />
      <Samples />
    </aside>
  );
}
