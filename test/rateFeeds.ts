// The structure of the central bank's two feeds, with invented figures.

export const HTML_ERROR_PAGE = '<!DOCTYPE html><html><body><h1>Sayfa bulunamadı<br></body></html>';

export function createBulletinXml({
  date = '08.01.2027',
  usdSelling = '50.25',
  eurUnit = '1',
} = {}) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<?xml-stylesheet type="text/xsl" href="isokur.xsl"?>
<Tarih_Date Tarih="${date}" Date="01/08/2027">
  <Currency Kod="USD"><Unit>1</Unit><ForexBuying>50.1</ForexBuying><ForexSelling>${usdSelling}</ForexSelling></Currency>
  <Currency Kod="EUR"><Unit>${eurUnit}</Unit><ForexBuying>58.2</ForexBuying><ForexSelling>58.5</ForexSelling></Currency>
  <Currency Kod="XDR"><Unit>1</Unit><ForexBuying>70</ForexBuying><ForexSelling/></Currency>
</Tarih_Date>`;
}

export function createHourlyXml({ date = '2027-1-8', code = 'XAU', price = '5800,5' } = {}) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<tcmbVeri>
  <doviz_kur_liste gecerlilik_tarihi="${date}" saat="15:00">
    <kur><doviz_cinsi>XAS</doviz_cinsi><birim>1</birim><alis>5829,65</alis></kur>
    <kur><doviz_cinsi>${code}</doviz_cinsi><birim>1</birim><alis>${price}</alis></kur>
  </doviz_kur_liste>
</tcmbVeri>`;
}
