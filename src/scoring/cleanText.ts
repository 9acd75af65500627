const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Folds what other keyboards and pasted documents write into plain ASCII digits and marks. */
export function cleanText(text: string): string {
    return (
        text
            // Before NFKC, which would split the acute accent into a space and a combining mark.
            .replace(/[‘’′´`]/g, "'")
            .replace(/[“”″]/g, '"')
            .normalize('NFKC')
            .replace(INVISIBLE, '')
            .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
            .replace(/[。٫·]/g, '.')
            .replace(/[−–]/g, '-')
            .trim()
    );
}
