import {setStringAsync} from 'expo-clipboard';

import {copyText} from './clipboard';

jest.mock('expo-clipboard', () => ({setStringAsync: jest.fn(async () => true)}));

describe('copyText', () => {
    it('should write the text to the system clipboard', async () => {
        await copyText('Договір');

        expect(setStringAsync).toHaveBeenCalledWith('Договір');
    });

    it('should resolve with false when the system refuses the text', async () => {
        setStringAsync.mockRejectedValueOnce(new Error('TransactionTooLargeException'));

        expect(await copyText('Договір')).toBe(false);
    });
});
