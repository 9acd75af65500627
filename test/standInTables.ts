/**
 * Stands in for the bundled tables in every test of behaviour, so that a new season changes none of them. The figures
 * are a frozen sample of the 2026 editions.
 */
// prettier-ignore
export default {
    editions: [
        { version: 'wa-lcm-2026', title: 'World Aquatics Open, LCM', label: 'World Aquatics 2026', origin: 'A stand-in.' },
        { version: 'wa-scm-2026', title: 'World Aquatics Open, SCM', label: 'World Aquatics 2026', origin: 'A stand-in.' },
        { version: 'wa-masters-2026-09-01', title: 'World Aquatics Masters', label: 'World Masters, Sep 2026', origin: 'A stand-in.' },
        { version: 'usa-2024-2028', title: 'USA Youth and Open', label: 'USA Swimming 2024-2028', origin: 'A stand-in.' },
        { version: 'usms-curve-2026-08-28', title: 'USA Masters', label: 'U.S. Masters, Aug 2026', origin: 'A stand-in.' }
    ],
    tables: {
        'WA:Open:open:M:LCM': {version: 'wa-lcm-2026', times: {'FR-50': 2091, 'FR-100': 4640, 'FR-200': 10200, 'FR-400': 21996, 'FR-800': 45212, 'FR-1500': 87067, 'BK-50': 2355, 'BK-100': 5160, 'BK-200': 11192, 'BR-50': 2595, 'BR-100': 5688, 'BR-200': 12548, 'FL-50': 2227, 'FL-100': 4945, 'FL-200': 11034, 'IM-200': 11269, 'IM-400': 24250}},
        'USA:Youth:12:F:SCY': {version: 'usa-2024-2028', times: {'FR-50': 2333, 'FR-100': 5087, 'FR-200': 11112, 'FR-500': 29756, 'FR-1000': 61416, 'FR-1650': 102554, 'BK-50': 2643, 'BK-100': 5794, 'BK-200': 12254, 'BR-50': 2992, 'BR-100': 6524, 'BR-200': 14009, 'FL-50': 2516, 'FL-100': 5738, 'FL-200': 12477, 'IM-100': 5802, 'IM-200': 12516, 'IM-400': 26692}, powerCurves: {'FR-100': {time: 5014, k: 1.637, r: 1.6839}}},
        'WA:Open:open:M:SCM': {version: 'wa-scm-2026', times: {'FR-50': 1990, 'FR-100': 4484, 'FR-400': 21225, 'BK-100': 4816, 'IM-100': 4928, 'IM-200': 10888}},
        'WA:Masters:25-29:M:LCM': {version: 'wa-masters-2026-09-01', times: {'FR-50': 2230, 'FR-100': 4872, 'BK-100': 5509}},
        'WA:Masters:30-34:M:LCM': {version: 'wa-masters-2026-09-01', times: {'FR-50': 2213, 'FR-100': 4980, 'BK-100': 5573}},
        'WA:Masters:35-39:M:LCM': {version: 'wa-masters-2026-09-01', times: {'FR-50': 2240, 'FR-100': 5055, 'BK-100': 5646}},
        'WA:Masters:40-44:M:LCM': {version: 'wa-masters-2026-09-01', times: {'FR-50': 2314, 'FR-100': 5073, 'BK-100': 5838}},
        'WA:Masters:60-64:M:SCM': {version: 'wa-masters-2026-09-01', times: {'FR-50': 2490, 'FR-100': 5573, 'BK-100': 6306}},
        'WA:Open:open:F:LCM': {version: 'wa-lcm-2026', times: {'FR-100': 5171}},
        'USA:Open:open:F:LCM': {version: 'usa-2024-2028', times: {'FR-100': 5317}},
        'USA:Youth:8:M:SCY': {version: 'usa-2024-2028', times: {'FR-50': 2971}, derivations: {'FR-50': ['under10']}},
        'USA:Youth:8:F:SCY': {version: 'usa-2024-2028', times: {'FR-50': 3066, 'FR-100': 6810, 'BK-100': 7838}, derivations: {'FR-50': ['under10'], 'FR-100': ['under10'], 'BK-100': ['under10']}},
        'USA:Youth:10:M:SCY': {version: 'usa-2024-2028', times: {'FR-50': 2476, 'FR-100': 5571, 'FR-200': 12040, 'FR-500': 32033, 'BK-100': 6341, 'IM-100': 6341, 'IM-200': 13770}},
        'USA:Youth:12:F:SCM': {version: 'usa-2024-2028', times: {'FR-50': 2571, 'FR-100': 5619, 'FR-400': 26033, 'BK-100': 6397, 'IM-100': 6413, 'IM-200': 13826}},
        'USA:Youth:12:F:LCM': {version: 'usa-2024-2028', times: {'FR-50': 2651, 'FR-100': 5833, 'FR-400': 26732, 'BK-100': 6730, 'IM-200': 14342}},
        'USA:Youth:12:M:LCM': {version: 'usa-2024-2028', times: {'FR-50': 2547, 'FR-100': 5587, 'FR-400': 25930, 'BK-100': 6500, 'IM-200': 13826}},
        'USA:Youth:13:F:SCY': {version: 'usa-2024-2028', times: {'FR-50': 2270, 'FR-100': 4929, 'FR-500': 28613, 'FR-1000': 59583, 'FR-1650': 99109, 'BK-100': 5397, 'IM-200': 12016, 'IM-100': 5527}, derivations: {'IM-100': ['im100']}},
        'USA:Youth:10:F:LCM': {version: 'usa-2024-2028', times: {'FR-100': 6508}},
        'USA:Youth:13:F:LCM': {version: 'usa-2024-2028', times: {'FR-100': 5635}},
        'USA:Youth:14:M:SCY': {version: 'usa-2024-2028', times: {'FR-100': 4429}},
        'USA:Youth:15:F:SCY': {version: 'usa-2024-2028', times: {'FR-100': 4770}},
        'USA:Open:open:M:SCM': {version: 'usa-2024-2028', times: {'FR-100': 4563, 'IM-100': 5115}},
        'USA:Masters:50-54:F:SCY': {version: 'usms-curve-2026-08-28', times: {'FR-100': 5163}},
        'USA:Youth:18:F:SCY': {version: 'usa-2024-2028', times: {'FR-50': 2143, 'FR-100': 4651, 'BK-100': 5064}},
        'USA:Open:open:F:SCY': {version: 'usa-2024-2028', times: {'FR-50': 2143, 'FR-100': 4651, 'BK-100': 5064}},
        'USA:Open:open:M:SCY': {version: 'usa-2024-2028', times: {'FR-50': 1881, 'FR-100': 4127, 'FR-500': 24819, 'FR-1000': 52146, 'FR-1650': 86910, 'BK-100': 4460, 'IM-200': 10064, 'IM-100': 4629}, derivations: {'IM-100': ['im100']}},
        'USA:Open:open:M:LCM': {version: 'usa-2024-2028', times: {'FR-50': 2174, 'FR-100': 4778, 'FR-400': 22279, 'BK-100': 5317, 'IM-200': 11754}},
        'USA:Masters:45-49:F:SCY': {version: 'usms-curve-2026-08-28', times: {'FR-50': 2319, 'FR-100': 5078, 'BK-100': 5661}, records: {'FR-100': 5126}},
        'USA:Masters:60-64:M:SCY': {version: 'usms-curve-2026-08-28', times: {'FR-50': 2224, 'FR-100': 4933, 'BK-100': 5578}, records: {'FR-100': 4914}}
    },
    standards: {
        '12:F:SCY': {'FR-100': [7469, 6939, 6409, 6139, 5869, 5609]},
        '11-12:F:SCY': {'FR-50': [3399, 3169, 2929, 2809, 2699, 2579], 'FR-100': [7469, 6939, 6399, 6139, 5869, 5599]},
        '11-12:F:LCM': {'FR-100': [8559, 7949, 7339, 7029, 6719, 6419]},
        '10-under:F:SCY': {'FR-100': [9079, 8109, 7149, 6829, 6499, 6179]},
        '13-14:F:SCY': {'FR-50': [3249, 3019, 2789, 2669, 2559, 2439], 'FR-100': [7099, 6589, 6089, 5829, 5579, 5329], 'IM-200': [17179, 15949, 14719, 14109, 13499, 12879]},
        '10-under:M:SCY': {'FR-50': [3819, 3459, 3109, 2989, 2869, 2749]}
    }
};
