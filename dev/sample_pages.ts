const SAMPLE_PAGES = [
    [
        'ДОГОВІР ПОСТАВКИ № K-118',
        'ТОВ «Дніпро Інжиніринг» (Покупець) та',
        'ТОВ «Карпатський кабель» (Постачальник) уклали цей Договір.',
        '1.1. Постачальник зобов’язується поставити силовий кабель.',
        '2.1. Загальна сума Договору становить 248 500,00 грн.',
    ],
    [
        'ПОРЯДОК РОЗРАХУНКІВ І СТРОК ДІЇ',
        '3.1. Оплата здійснюється протягом 15 банківських днів.',
        '4.1. Договір діє один рік від дня підписання.',
    ],
    [
        'APPENDIX 1. SPECIFICATION',
        'Power cable, 4 x 16 mm: 1200 metres.',
        'Delivery to the warehouse in Kyiv within 30 days.',
    ],
];

/** Draws a tilted sheet of paper on a desk and returns it as a JPEG data URL. */
export function drawSamplePage(pageIndex: number) {
    const canvas = Object.assign(document.createElement('canvas'), {width: 1500, height: 2000});
    const context = canvas.getContext('2d');
    if (!context) {
        throw new Error('the 2d canvas context is unavailable');
    }

    context.fillStyle = '#5b4636';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.translate(200, 150);
    context.rotate(0.03);
    context.fillStyle = '#f7f5f0';
    context.fillRect(0, 0, 1160, 1640);

    context.fillStyle = '#1b1b1b';
    const sampleIndex = pageIndex % SAMPLE_PAGES.length;

    // Automatic capture cannot tell nearly empty pages with the same layout apart.
    const textTop = 180 + 200 * sampleIndex;
    SAMPLE_PAGES[sampleIndex]?.forEach((line, lineIndex) => {
        context.font = lineIndex === 0 ? 'bold 40px sans-serif' : '28px sans-serif';
        context.fillText(line, 90, textTop + lineIndex * 70, 980);
    });
    return canvas.toDataURL('image/jpeg', 0.9);
}
