export const CATEGORIES = ['Youth', 'Open', 'Masters'] as const;
export const GENDERS = ['F', 'M'] as const;

const YOUTH_AGES = ['8', '9', '10', '11', '12', '13', '14', '15', '16', '17', '18'] as const;
// prettier-ignore
const MASTERS_BANDS = [
    '25-29', '30-34', '35-39', '40-44', '45-49', '50-54', '55-59', '60-64', '65-69',
    '70-74', '75-79', '80-84', '85-89', '90-94', '95-99', '100-104', '105-109'
] as const;

/** Every age on the one scale, youngest first. */
export const AGES = [...YOUTH_AGES, 'open', ...MASTERS_BANDS] as const;

export type Category = (typeof CATEGORIES)[number];
export type Gender = (typeof GENDERS)[number];
export type AgeKey = (typeof AGES)[number];

export const AGES_OF: Record<Category, readonly AgeKey[]> = {
    Youth: YOUTH_AGES,
    Open: ['open'],
    Masters: MASTERS_BANDS
};

export interface AgeGroup {
    gender: Gender;
    ageKey: AgeKey;
}

export function categoryOf(ageKey: AgeKey): Category {
    if (ageKey === 'open') return 'Open';
    return ageKey.includes('-') ? 'Masters' : 'Youth';
}

export function isSameGroup(one: AgeGroup, other: AgeGroup): boolean {
    return one.gender === other.gender && one.ageKey === other.ageKey;
}

export function groupKey({ gender, ageKey }: AgeGroup): string {
    return `${gender}-${ageKey}`;
}
