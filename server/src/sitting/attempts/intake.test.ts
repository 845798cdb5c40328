import { iso, MINUTE, SECOND } from '@tracker/core/rules/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { answerEvents, choiceQuestions, openFamily } from '../../testing/college';

async function openSitting(minutesAgo = 10) {
  const { college, parent, trial } = await openFamily('ABCD');
  const start = college.clock() - minutesAgo * MINUTE;
  await college.begin('sat', trial, start);
  const event = (seq, type, fields?) => ({ seq, at: iso(start + seq * SECOND), type, ...fields });
  return {
    ...{ college, parent, trial, start, event },
    answer: (seq, questionIndex, chosenKey) => event(seq, 'answer', { questionIndex, chosenKey }),
    send: (...events) => college.course.send('POST', '/course/attempts/sat/events', { events }),
    live: () => parent.get('/attempts/sat/live'),
    report: () => parent.get('/attempts/sat/report'),
  };
}

describe("the course's events", () => {
  it('give the same report in any order, batching or repetition, even all at once', async () => {
    const { college, parent, trial, start } = await openSitting();
    const steps = [
      ...answerEvents(start, 'AB-A', 70),
      { at: start + 300_000, type: 'flag', questionIndex: 2, flagged: true },
    ];
    const events = [...steps, { at: start + 310_000, type: 'submit' }, { ...steps[1], chosenKey: 'E' }].map(
      (event, position) => ({ ...event, seq: position + 1, at: iso(event.at) }),
    );
    let runs = 0;
    const reportAfter = async (batches, together) => {
      const id = `run-${(runs += 1)}`;
      await college.begin(id, trial, start);
      const post = (batch) => college.course.post(`/course/attempts/${id}/events`, { events: batch });
      if (together) await Promise.all(batches.map(post));
      else for (const batch of batches) await post(batch);
      return { ...(await parent.get(`/attempts/${id}/report`)), attemptId: undefined };
    };
    const expected = await reportAfter([events], false);
    expect(expected).toMatchObject({ score: 2, activeSeconds: 270, idleSeconds: 40 });

    const jumbled = fc.shuffledSubarray([...events, ...events], { minLength: 2 * events.length });
    const property = fc.asyncProperty(
      jumbled,
      fc.integer({ min: 1, max: 7 }),
      fc.boolean(),
      async (sent, size, together) => {
        const batches = Array.from({ length: Math.ceil(sent.length / size) }, (_, n) =>
          sent.slice(n * size, (n + 1) * size),
        );
        expect(await reportAfter(batches, together)).toEqual(expected);
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 20 });
  });

  it('mark the paper again when an earlier one arrives late', async () => {
    const { send, answer, event, report } = await openSitting();
    await send(answer(1, 1, 'A'), event(3, 'submit'));
    expect((await report()).score).toBe(1);
    await send(answer(2, 2, 'B'));
    expect((await report()).score).toBe(2);
  });

  it('answer 409 to a number sent again with other content, and store none of that call', async () => {
    const { send, answer, live } = await openSitting();
    await send(answer(1, 1, 'A'));
    const reply = await send(answer(2, 2, 'B'), answer(1, 1, 'B'));
    expect([reply.status, reply.body.error.code]).toEqual([409, 'event_conflict']);
    expect((await live()).answered).toBe(1);
  });

  it('store a time ahead of the clock as the moment it was first received', async () => {
    const { college, send, event, live } = await openSitting();
    const received = college.clock();
    const early = event(1, 'active', { at: iso(received + 5 * MINUTE) });
    await send(early);
    college.clock.advance(6 * MINUTE);
    expect((await send(early)).status).toBe(200);
    expect((await live()).lastEventAt).toBe(iso(received));
  });

  it.each([
    [{ type: 'answer', questionIndex: 5, chosenKey: 'A' }, "past the paper's 4 questions"],
    [{ type: 'answer', questionIndex: 1, writtenText: 'Words' }, 'takes a chosenKey'],
    [{ type: 'answer', questionIndex: 1 }, 'chosenKey or writtenText'],
    [{ type: 'question_view' }, 'events.1.questionIndex'],
    [{ type: 'flag', questionIndex: 1 }, 'events.1.flagged'],
    [{ type: 'active', at: '2027-03-10T05:00:00' }, 'with an offset'],
  ])('refuse %j by name, without harming a call that shares its batch', async (fields, cause) => {
    const { send, answer, event, live } = await openSitting();
    const [bad, good] = await Promise.all([
      send(answer(1, 1, 'A'), event(2, 'active', fields)),
      send(answer(3, 2, 'B')),
    ]);
    expect([bad.status, good.status]).toEqual([400, 200]);
    expect(bad.body.error.message).toContain(cause);
    expect((await live()).questions.map(({ answered }) => answered)).toEqual([false, true, false, false]);
  });

  it('stop at 20,000, but still take the submit', async () => {
    const { send, event, report } = await openSitting();
    for (let call = 0; call < 20; call += 1) {
      await send(...Array.from({ length: 1000 }, (_, n) => event(call * 1000 + n + 1, 'active')));
    }
    expect((await send(event(20_001, 'active'))).status).toBe(413);
    expect((await send(event(20_001, 'submit'))).status).toBe(200);
    expect((await send(event(20_002, 'submit'))).status).toBe(413);
    expect((await report()).state).toBe('marked');
  });
});

describe("a student's events", () => {
  it('cannot submit past a gap, or add an answer after a submit', async () => {
    const { college, answer, event, send, report } = await openSitting();
    const student = await college.student('kid');
    const fromStudent = async (...events) =>
      (await student.send('POST', '/student/attempts/sat/events', { events })).body;
    expect((await fromStudent(answer(1, 1, 'A'), event(3, 'submit'))).error.code).toBe('events_missing');
    await send(event(3, 'submit'));
    expect((await fromStudent(answer(2, 2, 'B'))).error.code).toBe('attempt_ended');
    expect(await fromStudent(event(3, 'submit'))).toEqual({ lastSeq: 3, submitted: true, takesLateAnswers: false });
    expect((await report()).score).toBe(0);
  });
});

it("keeps a start that was ahead of the server's clock when the same sync comes again later", async () => {
  const { college, parent, trial } = await openFamily();
  const received = college.clock();
  await college.begin('sat', trial, received + MINUTE);
  college.clock.advance(2 * MINUTE);
  await college.begin('sat', trial, received + MINUTE);
  expect(await parent.get('/attempts/sat/live')).toMatchObject({ startedAt: iso(received), elapsedSeconds: 120 });

  await college.begin('sat', trial, received - MINUTE);
  expect((await parent.get('/attempts/sat/live')).elapsedSeconds).toBe(180);
});

it('takes a repeated answer, and the events with it, after its choice is removed from the paper', async () => {
  const { college, parent, trial } = await openFamily('A');
  await college.begin('sat', trial);
  const at = iso(college.clock());
  const answer = { seq: 1, at, type: 'answer', questionIndex: 1, chosenKey: 'E' };
  await college.course.post('/course/attempts/sat/events', { events: [answer] });
  const [question] = choiceQuestions('A');
  await college.paper('trial', '', { questions: [{ ...question, choices: question.choices.slice(0, 4) }] });

  await college.course.post('/course/attempts/sat/events', { events: [answer, { seq: 2, at, type: 'submit' }] });
  expect(await parent.get('/attempts/sat/report')).toMatchObject({ state: 'marked', score: 0 });
});
