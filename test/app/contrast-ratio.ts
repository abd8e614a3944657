function getLinearChannel(hexColor: string, channelIndex: number): number {
  const value = Number.parseInt(hexColor.slice(1 + channelIndex * 2, 3 + channelIndex * 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 0) +
    0.7152 * getLinearChannel(hexColor, 1) +
    0.0722 * getLinearChannel(hexColor, 2)
  );
}

/** The WCAG contrast ratio of two `#RRGGBB` colors. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
