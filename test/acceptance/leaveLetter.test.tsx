import { createSampleProfile } from '../../dev/sampleProfiles';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

async function shareLetterOfFirstOpportunity() {
  const services = await renderApp({ userData: createSampleProfile(), route: 'Optimizer' });
  await press(/6–11 March/);
  await press(/^Make letter$/i);
  await press('Share or save');
  return services;
}

test.each([
  ['name', '<strong>Örnek Çalışan</strong>'],
  ['date', '8 Mart 2027, Pazartesi'],
  ['day count', '0,5 gün'],
])('the PDF of an opportunity shows the %s', async (_, expected) => {
  const { pdfPrinter } = await shareLetterOfFirstOpportunity();
  expect(pdfPrinter.printToFile).toHaveBeenCalledWith(expect.stringContaining(expected));
});

test('the share sheet opens with the PDF under a readable name', async () => {
  const { fileSharer } = await shareLetterOfFirstOpportunity();
  expect(fileSharer.shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/print.pdf',
    fileName: 'Yıllık Ücretli İzin Dilekçesi - 2027-03-08 - Örnek Çalışan.pdf',
    mimeType: 'application/pdf',
  });
});
