import { render, screen } from '@testing-library/react-native';
import { Pressable, Text } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { DemoUsername } from '@/dev/testing/testOrganisation';

import { hasRoleAndName, listControls } from '../support/accessibility';
import { createTestOrganisation, press, renderApp } from '../support/renderApp';

/** The control to press, and text that shows that the next screen has loaded. */
type Step = [role: string, name: string | RegExp, expectedText: string | RegExp];

const ROUTES: [DemoUsername, Step[]][] = [
  [
    'priya.nair',
    [
      ['tab', /^Profile/, 'Security'],
      ['tab', /^Messages/, 'Inner West team'],
      ['button', /^Inner West team/, 'Staff only'],
      ['button', 'Back', 'Inner West team'],
      ['tab', /^Today/, 'Open shift'],
      ['button', 'Open shift', 'Handover'],
      ['button', /Margaret Chen/, 'Emergency contacts'],
      ['button', 'Add note', /^How did it go/],
      ['radio', 'Incident', 'How serious was it?'],
      ['button', /^When/, 'When did it happen?'],
    ],
  ],
  [
    'dana.wright',
    [
      ['tab', /^Team/, 'Accept several'],
      ['radio', 'Shifts', /Thomas Okafor/],
      ['radio', 'Notes', /seizure/],
      ['radio', 'To review', 'Review incident'],
      ['button', 'Review incident', 'Reporting'],
    ],
  ],
  [
    'maggie.chen',
    [
      ['tab', /^My plan/, 'Overspent'],
      ['tab', /^Profile/, 'Your care'],
      ['tab', /^Visits/, 'Upcoming'],
      ['button', /Tomorrow/, 'Where'],
    ],
  ],
  [
    'grace.chen',
    [
      ['tab', /^Messages/, 'Maggie’s team'],
      ['tab', /^Home/, 'Coming up'],
      ['button', 'Switch', 'Who are you acting for?'],
    ],
  ],
];

const listInvalidControls = () => listControls().filter((control) => !hasRoleAndName(control));

test.each(ROUTES)(
  'every control that %s reaches has a role and a name',
  async (username, steps) => {
    await renderApp(await createTestOrganisation(), username);
    expect(listInvalidControls()).toEqual([]);

    for (const [role, name, expectedText] of steps) {
      await press(name, role);
      await screen.findAllByText(expectedText);

      expect(listControls()).not.toEqual([]);
      expect({ after: name, controls: listInvalidControls() }).toEqual({
        after: name,
        controls: [],
      });
    }
  },
);

test('a control without a role is reported', async () => {
  await render(
    <Pressable onPress={jest.fn()}>
      <Text>Save</Text>
    </Pressable>,
  );

  expect(listInvalidControls()).toEqual([{ role: undefined, name: 'Save' }]);
});

test('a control with only an icon is reported', async () => {
  await render(
    <Pressable role="button" onPress={jest.fn()}>
      <Icon name="x" />
    </Pressable>,
  );

  expect(listInvalidControls()).toEqual([{ role: 'button', name: '' }]);
});
