import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { useActiveChildStore } from '@/hooks/activeChild';
import { openChildPicker } from '@/hooks/children';
import { done, homeworkReply, task } from '@/testing/homework';
import { answerCalls, refusal, renderPart, sampleChild } from '@/testing/render';

import { ChildPicker } from './ChildPicker';

beforeEach(openChildPicker);

function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('Link code'), code);
  fireEvent.press(screen.getByRole('button', { name: 'Link child' }));
}

it('counts each child’s outstanding work from their list, and switches child', async () => {
  answerCalls({
    'GET /children': { children: [sampleChild, { ...sampleChild, id: 'leo', firstName: 'Leo', outstanding: 9 }] },
    'GET /children/leo/homework': homeworkReply({ '2099-03-10': [task('A'), task('B'), task('C'), done('D')] }),
  });
  renderPart(<ChildPicker />);
  fireEvent.press(await screen.findByText('3 to do'));
  expect(useActiveChildStore.getState().childId).toBe('leo');
  expect(screen.queryByText('Your children')).toBeNull();
});

it('refuses a malformed code without asking the server', async () => {
  const calls = answerCalls({ 'GET /children': { children: [] } });
  renderPart(<ChildPicker />);
  await screen.findByText('No child linked yet');
  enterCode('ABC1');
  await screen.findByText(/A link code has 8 characters/);
  expect(calls.map((call) => call.route)).toEqual(['GET /children']);
});

it('keeps a refused code in the field, with the reason beside it', async () => {
  answerCalls({
    'GET /children': { children: [] },
    'POST /children/link': () => Promise.reject(refusal(409, 'code_used')),
  });
  renderPart(<ChildPicker />);
  enterCode('abcd-2345');
  await screen.findByText('Code already used');
  expect(screen.getByLabelText('Link code')).toHaveDisplayValue('abcd-2345');
});

it.each([
  ['its reply is lost', () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'))],
  ['an earlier reply was lost', () => Promise.reject(refusal(409, 'code_used'))],
])('finds that a code has worked when %s', async (_, fail) => {
  let children = [];
  answerCalls({
    'GET /children': () => ({ children }),
    'POST /children/link': () => ((children = [sampleChild]), fail()),
  });
  renderPart(<ChildPicker />);
  await screen.findByText('No child linked yet');
  enterCode('ABCD2345');
  await screen.findByDisplayValue('');
  expect(screen.getByText('Mia is now linked')).toBeOnTheScreen();
});
