import { yards } from './meets';
import { squad, storedWorksheets } from './storedWorksheets';

/** The parent's swimmer: a girl of 12 in 100 yards free. */
export const GIRL = ['source-USA', 'category-Youth', 'gender-F', 'pool-SCY'];

export const keyIdOf = (key) => `key-${{ ':': 'colon', '.': 'point' }[key] ?? key}`;

const LONG_NAME = 'Spring_Invitational_2027_Girls_Relay';
const ORDINARY_NAME = 'Senior Squad, Lane Four';

/** Only the user's own words may be cut short. At its normal size, Saved swims has to show an ordinary name whole. */
export function mayBeCut(text, testID, isEnlarged = false) {
    return text === ORDINARY_NAME ? testID !== 'swim-name' || isEnlarged : [LONG_NAME, 'W'.repeat(80)].includes(text);
}

function hardest(index, sheet) {
    // A slow swim, far from a best that is in another worksheet and from another year.
    const mile = yards(`${ORDINARY_NAME} F 12 FR 1650`, sheet ? 165000 : 172000, {
        points: 1000,
        source: 'WA',
        createdAt: `2026-12-2${2 - sheet}T10:00:00.000Z`
    });
    return index === 12 || sheet ? mile : { ...squad(index, sheet), ...(index === 13 && { name: 'W'.repeat(80) }) };
}

function storedForTour() {
    const keys = Object.entries(storedWorksheets([14, 1], hardest));
    return Object.fromEntries(keys.map(([key, text]) => [key, text.replace('Meet 0', LONG_NAME)]));
}

/**
 * Visits every screen, view, sheet and dialog with its hardest contents, in a browser or on the native tree, and calls
 * `inspect` on each. `open` launches the app on stored keys. Where ids repeat, a tap goes to the last, or to the index given.
 */
export async function tour(open, inspect) {
    let app = await open({});
    const see = (name) => inspect(name, app);
    await see('empty Converter');
    await app.tap('tab-compare');
    await see('empty Compare');
    await app.tap('compare-view-saved');
    await see('no saved swims');
    await app.tap('tab-worksheet');
    await see('no worksheets');

    app = await open(storedForTour());
    await app.type('102.34');
    await see('invalid time');
    await app.choose('pool-SCY');
    await app.type('5000');
    await see('no table');
    await app.choose(...GIRL);
    await app.type('10500');
    await app.tap('save');
    await see('saved, with its toast');
    await app.tap('save');
    await see('naming dialog');
    await app.tap('dialog-cancel');
    await app.explain();
    await see('explanation');
    await app.tap('sheet-done');
    await app.choose('age-13', 'distance-1650');
    await app.type('232565');
    await see('longest letter and gap');
    await app.tap('points-lock');
    await app.choose('age-10', 'pool-LCM', 'distance-400');
    await app.tap('save');
    await see('a target, and the way back');
    await app.tap('back-to-swim');

    await app.withPickers(async () => {
        await app.tap('category-Masters', 'age-45-49', 'pool-SCM', 'distance-1500');
        await see('pickers');
    });
    await app.type('595999');
    await see('59:59.99');
    await app.tap('key-compare', 'compare-age-11', 'compare-age-open', 'compare-age-100-104');
    await see('Events');
    await app.tap('curve-same-time');
    await see('same time');
    await app.tap('compare-view-saved');
    await see('Saved swims');
    await app.tap(['swim-row', 0]);
    await see('a yardstick');
    await app.tap('swim-yardstick', 'swim-swimmer');
    await see('swimmer sheet');
    await app.tap(/^swim-swimmer-senior/);
    await see('longest progress');
    await app.tap('swim-scope');
    await see('worksheet sheet');
    await app.tap('swim-scope-all');
    await see('all worksheets');
    await app.tap('tab-worksheet');
    await see('worksheets');

    await app.tap('worksheet-row', 'select-all');
    await see('worksheet');
    await app.tap(['entry-edit', 0]);
    await see('swim dialog');
    await app.fill('dialog-note', 'Final, outside lane');
    await app.tap(['dialog-suggestion', 0]);
    await see('question');
    await app.tap('dialog-cancel', 'dialog-correct');
    await see('correcting');
    await app.tap('save');
    await see('replaced');
    await app.tap(['entry-edit', 0], 'dialog-delete');
    await see('undo');
    await app.tap('undo', 'rename-worksheet');
    await app.fill('dialog-field', ' ');
    await app.tap('dialog-confirm');
    await see('refused name');
    await app.tap('dialog-cancel', 'delete-worksheet');
    await see('delete dialog');
    await app.tap('dialog-cancel', 'tab-converter', 'swimmer-key');
    await see('names');
    await app.tap('dialog-suggestion');
    await app.choose('category-Open');
    await see('a swimmer chosen');
    await app.tap('open-settings');
    await see('Settings');
}
