const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Only these are folded, or a footnote's ² would become a digit.
const WIDE = /[\s\uff00-\uffef]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Folds what other keyboards and pasted documents write into plain ASCII digits and separators. */
export function cleanText(text: string): string {
    return text
        .replace(/[‘’′´`]/g, "'")
        .replace(/[“”″]/g, '"')
        .replace(WIDE, (character) => character.normalize('NFKC'))
        .replace(INVISIBLE, '')
        .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
        .replace(/[。٫·]/g, '.')
        .replace(/[−–]/g, '-')
        .trim();
}
