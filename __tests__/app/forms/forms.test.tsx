import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { TextField } from '@/components/ui/TextField';
import type { FakeDevice } from '@/dev/standIns';

import { buildTextFields, publishVersion } from '../../support/formTemplates';
import {
  createTestOrganisation,
  enterText,
  press,
  renderApp,
  restartApp,
  type TestOrganisation,
} from '../../support/renderApp';
import { expectRows } from '../../support/rows';

// Counts renders; the component itself is unchanged.
jest.mock('@/components/ui/TextField', () => {
  const actual = jest.requireActual('@/components/ui/TextField');
  return { ...actual, TextField: jest.fn(actual.TextField) };
});

const PATHS_QUESTION = 'Are paths, steps and floors clear?';
const LIGHTS_QUESTION = 'Do the hallway and bathroom lights work?';
const SAFE_ANSWERS = { paths_clear: true, lights_work: true, smoke_alarm: 'works' };

let organisation: TestOrganisation;
let device: FakeDevice;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

async function openSafetyCheck(): Promise<void> {
  await press('Open shift');
  await press(/^Home safety check/);
}

async function startSafetyCheck(): Promise<void> {
  device = await renderApp(organisation);
  await openSafetyCheck();
}

async function findOption(question: string, name: string) {
  return within(await screen.findByLabelText(question)).getByRole('radio', { name });
}

async function choose(question: string, name: string): Promise<void> {
  await fireEvent.press(await findOption(question, name));
}

async function answerSafely(): Promise<void> {
  await choose(PATHS_QUESTION, 'Yes');
  await choose(LIGHTS_QUESTION, 'Yes');
  await press('Next');
  await press('Yes, it sounded', 'radio');
  await press('Review');
  await screen.findByText('Check your answers');
}

function recordPulledVersions(): number[] {
  const versions: number[] = [];
  device.network.intercept = async (config, send) => {
    const response = await send(config);
    if (config.url?.includes('/sync/pull')) {
      const { formTemplateVersions } = JSON.parse(response.data).changed;
      versions.push(...formTemplateVersions.map(({ version }: { version: number }) => version));
    }
    return response;
  };
  return versions;
}

const expectResponses = (expectedResponses: object[]) =>
  expectRows(
    organisation,
    'SELECT template_version, answers FROM form_responses WHERE shift_id = :shiftId',
    expectedResponses,
  );

/** Starts a draft of version 1, and reopens it once the phone has replaced that with version 2. */
async function reopenDraftOfReplacedVersion(): Promise<void> {
  await startSafetyCheck();
  await choose(PATHS_QUESTION, 'Yes');
  await publishVersion(organisation, 'home-safety-check', buildTextFields(1));
  const pulledVersions = recordPulledVersions();
  await restartApp(organisation, device);
  await waitFor(() => expect(pulledVersions).toContain(2));
  await openSafetyCheck();
}

test('an unanswered required field blocks the next section', async () => {
  await startSafetyCheck();
  await choose(PATHS_QUESTION, 'Yes');

  await press('Next');

  expect(await screen.findAllByText('Answer this question.')).toHaveLength(1);
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

test('the answer of a field that was hidden again is not submitted', async () => {
  await startSafetyCheck();
  await choose(PATHS_QUESTION, 'No');
  await press('Clutter', 'checkbox');

  await answerSafely();
  await press('Submit form');

  await expectResponses([{ template_version: 1, answers: SAFE_ANSWERS }]);
});

test('an edit from the review step leads through a section that it reveals', async () => {
  await startSafetyCheck();
  await answerSafely();

  await press('Edit Getting in and around');
  await choose(LIGHTS_QUESTION, 'No');
  await press('Review');

  expect(await screen.findByText('Hazards you found')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Submit form' })).toBeNull();
});

test('a draft reopens and submits as version 1 after version 2 is published', async () => {
  await reopenDraftOfReplacedVersion();

  expect(await findOption(PATHS_QUESTION, 'Yes')).toBeChecked();
  await answerSafely();
  await press('Submit form');
  await expectResponses([{ template_version: 1, answers: SAFE_ANSWERS }]);
});

test('an unsent response to a replaced version can be read offline', async () => {
  await reopenDraftOfReplacedVersion();
  await answerSafely();
  await act(() => device.network.setConnected(false));
  await press('Submit form');

  await press(/^Home safety check.*Pending/);

  expect(await screen.findByText('Yes, it sounded')).toBeOnTheScreen();
});

test('a form started from the client’s record belongs to the current shift', async () => {
  await renderApp(organisation);
  await press('Open shift');
  await press(/Margaret Chen/);
  await press('Notes', 'radio');
  await press(/^Fill in a form/);
  await press(/^Home safety check/);

  await answerSafely();
  await press('Submit form');

  await expectResponses([{ template_version: 1, answers: SAFE_ANSWERS }]);
});

test('an unfinished addendum is listed on Today', async () => {
  await startSafetyCheck();
  await answerSafely();
  await press('Submit form');
  await press(/^Home safety check.*Submitted/);
  await press('Add addendum');
  await enterText(/^What do you want to correct/, 'The hall light flickers.');
  await screen.findByText(/^Draft saved/);

  await restartApp(organisation, device);
  await press(/^Addendum to a form/);

  expect(await screen.findByRole('button', { name: 'Finish your addendum' })).toBeOnTheScreen();
});

test('one client’s unfinished checklist does not prefill another’s', async () => {
  await startSafetyCheck();
  await choose(PATHS_QUESTION, 'Yes');
  await press('Back');
  await screen.findByRole('button', { name: /^Home safety check.*Draft/ });
  await press('Back');

  await press(/Luca/);
  await press('Fill in another form');
  await press(/^Home safety check/);

  expect(await findOption(PATHS_QUESTION, 'Yes')).not.toBeChecked();
});

test('full storage on submit keeps the answers on screen and says so', async () => {
  await startSafetyCheck();
  await answerSafely();
  device.storage.isFull = true;

  await press('Submit form');

  expect(await screen.findByText(/^Not saved\. Your phone may be full/)).toBeOnTheScreen();
  expect(screen.getByText('Yes, it sounded')).toBeOnTheScreen();
});

test('a refused response reopens as a draft with its answers', async () => {
  await startSafetyCheck();
  await answerSafely();
  device.network.intercept = (config, send) =>
    send({ ...config, data: config.data?.replace('"works"', '"unknown"') });
  await press('Submit form');
  await press(/^Home safety check.*Not sent/);

  await press('Edit as a new draft');

  expect(await findOption(PATHS_QUESTION, 'Yes')).toBeChecked();
});

test('a form that is closed without an answer leaves no draft', async () => {
  await startSafetyCheck();
  await screen.findByText(/^Draft saved/);

  await press('Back');

  expect(await screen.findByText('Not started')).toBeOnTheScreen();
});

test('a coordinator reads a worker’s response from the server', async () => {
  await renderApp(organisation, 'dana.wright');
  await press('Open shift');
  await press('Fill in another form');

  await press(/^Home safety check.*Sam Taylor/);

  expect(await screen.findByText('I couldn’t reach it')).toBeOnTheScreen();
});

test('a keystroke in a 200-field form re-renders one field', async () => {
  await publishVersion(organisation, 'home-safety-check', buildTextFields(200));
  await startSafetyCheck();
  await screen.findByText(/^Draft saved/);
  const input = screen.getByLabelText('Question 100');
  jest.mocked(TextField).mockClear();

  await fireEvent.changeText(input, 'a');

  await waitFor(() => expect(input).toHaveDisplayValue('a'));
  expect(jest.mocked(TextField).mock.calls.map(([props]) => props.label)).toEqual(['Question 100']);
});
