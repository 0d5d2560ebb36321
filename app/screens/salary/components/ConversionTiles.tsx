import { useWindowDimensions, View } from 'react-native';
import { ASSET_ICONS } from '../../../components/assetIcons';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { ASSETS, convertToUnits, findRate } from '../../../domain/rates/rateSnapshot';
import { useRateSnapshot } from '../../../hooks/useRates';
import { formatAssetAmount } from '../../../i18n/assetFormatter';

/** The average advance of a character of an amount, in points. */
const CHARACTER_WIDTH = 9.4;
/** The screen's padding, two gaps and the padding of three tiles. */
const HORIZONTAL_SPACING = 32 + 16 + 72;

/** `netKurus` in each asset: three tiles, or three rows when an amount is too long for a tile. */
export function ConversionTiles({ netKurus }: { netKurus: number }) {
  const localizer = useLocalizer();
  const snapshot = useRateSnapshot();
  const { width, fontScale } = useWindowDimensions();

  const conversions = ASSETS.map((asset) => {
    const rate = snapshot && findRate(snapshot, asset);
    return {
      asset,
      name: localizer.t(`salary.assets.${asset}`),
      amount: rate
        ? formatAssetAmount(localizer, asset, convertToUnits(netKurus, rate.liraPerUnit))
        : '–',
    };
  });
  const tileTextWidth = (width - HORIZONTAL_SPACING) / ASSETS.length;

  if (
    conversions.some(({ amount }) => amount.length * CHARACTER_WIDTH * fontScale > tileTextWidth)
  ) {
    return (
      <RowGroup>
        {conversions.map(({ asset, name, amount }) => (
          <ListRow
            key={asset}
            {...ASSET_ICONS[asset]}
            title={name}
            trailing={
              <Text variant="heading" weight="bold">
                {amount}
              </Text>
            }
          />
        ))}
      </RowGroup>
    );
  }
  return (
    <View className="flex-row gap-2">
      {conversions.map(({ asset, name, amount }) => (
        <Card key={asset} padding="compact" className="flex-1 gap-2.5">
          <IconCircle {...ASSET_ICONS[asset]} />
          <View accessible>
            <Text variant="heading" weight="bold">
              {amount}
            </Text>
            <Text variant="footnote" color="muted">
              {name}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
