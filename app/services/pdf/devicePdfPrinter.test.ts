import { printToFileAsync } from 'expo-print';
import { devicePdfPrinter } from './devicePdfPrinter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/letter.pdf' })),
}));

test('prints on A4 at a fixed text size', async () => {
  await devicePdfPrinter.printToFile('<p>Dilekçe</p>');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Dilekçe</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('returns the URI of the file', async () => {
  expect(await devicePdfPrinter.printToFile('')).toBe('file:///cache/Print/letter.pdf');
});
