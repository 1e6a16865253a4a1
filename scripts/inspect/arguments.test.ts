import { parseArguments } from './arguments';

const NOW = new Date('2026-06-02T01:00:00.000Z');

describe('parseArguments', () => {
  it('reads every flag', () => {
    const args = '--today 2025-12-31 --password 123 --year 2025 --accept-proposals --timing a b';

    expect(parseArguments(args.split(' '), NOW)).toEqual({
      filePaths: ['a', 'b'],
      options: {
        today: '2025-12-31',
        passwords: ['123'],
        year: 2025,
        acceptsProposals: true,
        isTiming: true,
      },
    });
  });

  it('defaults to the date in São Paulo', () => {
    expect(parseArguments(['a'], NOW).options.today).toBe('2026-06-01');
  });

  it.each([
    [['--today', '2025-02-30', 'a'], '--today must be a date as YYYY-MM-DD, got "2025-02-30"'],
    [['--year', '25', 'a'], '--year must be a year as YYYY, got "25"'],
    [['--month', 'a'], "Unknown option '--month'"],
    [[], 'Expected at least one FILE'],
  ])('refuses %j', (args, message) => {
    expect(() => parseArguments(args, NOW)).toThrow(message);
  });
});
