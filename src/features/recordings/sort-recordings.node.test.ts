import { sortRecordings } from './sort-recordings';

const createRecording = (title, startedAtMs = 0) => ({ title, startedAtMs });

describe('sorting by title', () => {
  it.each([
    ['case', ['apple', 'Banana', 'cherry']],
    ['diacritics', ['Arzt', 'Ärzte', 'Émile', 'Zoo']],
    ['ß', ['Fusion', 'Fußball', 'Futter']],
    ['quotes', ['Alpha', '„Beta“', 'Gamma']],
    ['the length of a number', ['Episode 2', 'Episode 10', 'Episode 100']],
  ])('is not misled by %s', (_, titles) => {
    const recordings = titles.map((title) => createRecording(title)).reverse();

    expect(sortRecordings(recordings, 'title').map(({ title }) => title)).toEqual(titles);
  });

  it('lists equal titles newest first', () => {
    const recordings = [createRecording('News', 1), createRecording('NEWS', 2)];

    expect(sortRecordings(recordings, 'title').map(({ startedAtMs }) => startedAtMs)).toEqual([
      2, 1,
    ]);
  });
});
