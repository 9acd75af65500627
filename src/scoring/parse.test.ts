import * as fc from 'fast-check';

import { readChecks } from '../../test/checks';

import { formatTime, formatTypedTime, MAX_HUNDREDTHS, parsePoints, parseTime } from '.';

function outcome(text) {
    const parsed = parseTime(text);
    return parsed.kind === 'valid' ? String(parsed.hundredths) : parsed.kind;
}

const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 40 }),
    fc.string({ unit: fc.constantFrom(...'0123456789::..,\'" xYs-('), maxLength: 12 })
);

describe('times', () => {
    test.each(readChecks('typed-times'))('"$text" is $expected', ({ text, expected }) => {
        expect(outcome(text)).toBe(expected);
    });

    test.each([
        ['6234', [':62.34', '1;02.34', '1:2.34', '1 : 02.34', '1′02″34', '1´02´´34', "1' 02'' 34", '0:01:02,34']],
        ['6234', ['X1:02.34', 'xJ1:02.34', '[1:02.34]', '1:02.34 q', '1:02.34*', '1:02.34r', '1:02.34#', '62.34 sec']],
        ['6234', ['１：０２。３４', '١:٠٢٫٣٤', '\u200e1:02.34\u00a0', '\t1:02.34\r\n', '00010234', '1:02.3499']],
        ['6234', ['1:02.34 PB', '1:02.34 (WR)', '1:02.34 NR q']],
        ['6200', ['62s', '62 seconds', '1\'02"', '1:02.', '62,']],
        ['6500', ['1:05.00 AAA', '1:05.00 BB Final', '1 05 00', "'1:05.00", '1:05.0 M', '1:05.00 min', '1:05.00 (Q)']],
        [
            'invalid',
            ['102.34', '102.', '1002.34', '100 Free', '500 m', '1.05 min', '1:05.00 +0.68', '1:05.00DQ', '1m05.00']
        ],
        ['incomplete', ['01 05', '0', '000', '.', ':', '0.', '00:00', '1:7', '16000', '50.00.', 'x']],
        ['invalid', ['19900', '176000', '1234567', '0:60.00', '1:234', '1::02', '1..2', '.99', '60:', '3600.00']],
        [
            'invalid',
            [
                'dnf',
                'DQ 25.14',
                '25.14 DQ',
                '25.14 NS',
                'NS',
                'Y',
                'abc',
                '0x10',
                '1/2',
                '25.14, 53.90',
                '1 02.34',
                '−50.00',
                '+0.68'
            ]
        ],
        ['invalid', ['1:05-3L', '25.1²', '25.14①', '25.14½', '1:05.00 L4', '58.30:1']],
        ['invalid', [`${'0'.repeat(29)}5000`]]
    ])('other spellings of %s', (expected, texts) => {
        expect(texts.filter((text) => outcome(text) !== expected)).toEqual([]);
    });

    test.each([
        ['1:02.73Y', 'SCY'],
        ['1:02.73 y', 'SCY'],
        ['1:02.73S', 'SCM'],
        ['x1:02.73L*', 'LCM'],
        ['1:02.73 (SCM)', 'SCM'],
        ['(1:02.73) lcm', 'LCM'],
        ['1:02.73YB', 'SCY'],
        ['1:02.73 Y F', 'SCY'],
        ['x1:02.73 Y L', 'SCY'],
        ['1:02.73 A L', 'LCM'],
        ['1:02.73SB', 'SCM'],
        ['1:02.73YAA', 'SCY'],
        ['1:02.73LBB', 'LCM'],
        ['1:02.73AAYPB', 'SCY'],
        ['1:02.73 YAA', 'SCY'],
        ['1:02.73 yards', 'SCY'],
        ["1:02.73 women's final", undefined],
        ['1:02.73 men’s U.S. Open', undefined],
        ['1:02.73 fly, last lap', undefined],
        ['1:02.73 SB', undefined],
        ['1:02.73 Lane', undefined],
        ['1:02.73M', undefined],
        ['1:02.73s', undefined]
    ])('%s names the pool %s', (text, pool) => {
        expect(parseTime(text)).toEqual({ kind: 'valid', hundredths: 6273, pool });
    });

    test.each([
        ['17500', 'Seconds must be below 60'],
        ['1:0523', 'The point before the hundredths is missing'],
        ['1:7523', 'Seconds must be below 60'],
        ['102.34', '1:02.34 or 1:42.34? Type it with the colon'],
        ['4000.50', '40:00.50? Type it with the colon'],
        ['1:2', 'Incomplete: type down to the hundredths'],
        ['25.14 53.90', 'Enter one time, and no other number'],
        ['1:05.00 DQ', 'There is no time to score'],
        ['NTY', 'There is no time to score'],
        ['1:05.00YDQ', 'There is no time to score']
    ])('%s is told: %s', (text, reason) => {
        expect(parseTime(text).reason).toBe(reason);
    });

    // prettier-ignore
    test.each([
        'disqualified', 'Disqualification', 'DQ’d', 'DQed', 'dqd', 'D.Q.', 'D. Q', 'D/Q', 'disq.', '(D.N.F.)', 'N.T.', 'final.DQ',
        'no time', 'no-show', 'did not finish', 'didn’t start', 'scratched', 'withdrawn', 'withdrew', 'declared false start'
    ])('1:02.50 %s is void', (code) => {
        expect(parseTime(`1:02.50 ${code}`).reason).toBe('There is no time to score');
    });

    test.each(['N.S.W.', 'sprint finish', 'U.S. Open', 'Wed', 'qualified', 'Ann’s', 'nats', 'W.R.'])(
        '1:02.50 %s is not void',
        (words) => {
            expect(parseTime(`1:02.50 ${words}`).hundredths).toBe(6250);
        }
    );

    test('a formatted time parses to itself, and no key on the way to it is invalid', () => {
        fc.assert(
            fc.property(fc.integer({ min: 100, max: MAX_HUNDREDTHS }), fc.constantFrom('.', ','), (time, separator) => {
                const text = formatTime(time, separator);
                const digits = text.replace(/\D/g, '');
                expect(formatTypedTime(digits, separator)).toBe(text);
                for (const keys of [text, digits]) {
                    expect(outcome(keys)).toBe(String(time));
                    expect([...keys].map((_, end) => outcome(keys.slice(0, end)))).not.toContain('invalid');
                }
            }),
            {
                numRuns: 2000,
                examples: [
                    [5999, '.'],
                    [6000, '.']
                ]
            }
        );
    });

    test('any text parses without throwing, to a time in range or a reason', () => {
        fc.assert(
            fc.property(anyText, (text) => {
                const { kind, hundredths, reason } = parseTime(text);
                if (kind === 'valid') return Number.isInteger(hundredths) && hundredths >= 100 && hundredths < 360000;
                return kind === 'incomplete' || reason.length > 0;
            }),
            { numRuns: 5000 }
        );
    });
});

test('a total over an hour shows its hours', () => {
    expect([359999, 360000, 2624750].map((time) => formatTime(time))).toEqual(['59:59.99', '1:00:00.00', '7:17:27.50']);
});

describe('points', () => {
    test.each([
        ['600', 600, false],
        [' ６００ pts', 600, false],
        ['1,000', 1000, false],
        ['1500', 1500, false],
        ['1501', 1500, true],
        ['0', 1, true],
        ['-20', 1, true]
    ])('"%s" is %i', (text, points, clamped) => {
        expect(parsePoints(text)).toEqual({ kind: 'valid', points, clamped });
    });

    test.each(['6.5', '1:00', '5e2', 'abc', '9'.repeat(33)])('"%s" is invalid', (text) => {
        expect(parsePoints(text).kind).toBe('invalid');
    });

    test('any text parses without throwing, and never out of range', () => {
        fc.assert(
            fc.property(anyText, (text) => {
                const { kind, points } = parsePoints(text);
                return kind !== 'valid' || (Number.isInteger(points) && points >= 1 && points <= 1500);
            }),
            { numRuns: 2000 }
        );
    });
});
