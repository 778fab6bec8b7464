import { openURL } from "expo-linking";
import { View } from "react-native";

import { AppText } from "@/src/components/common/AppText";
import { Icon } from "@/src/components/common/Icon";
import { showErrorToast } from "@/src/components/common/toast";
import { Touchable } from "@/src/components/common/Touchable";
import { SIZES, SPACING } from "@/src/constant/theme";
import { createThemedStyles } from "@/src/hooks/useTheme";
import type { Place } from "@/src/services/types/place.types";
import type { IconName } from "@/src/types/icon.types";

import { DROPPED_PIN_CATEGORY_ID } from "../constants/categories";
import { PLACE_STRINGS } from "../constants/strings";
import { formatOpeningHours } from "../utils/openingHours";
import { getPhoneLink, getWebsiteLink } from "../utils/placeLinks";
import { formatCoordinates } from "../utils/resolvePlace";

interface Props {
  place: Place;
  isResolving: boolean;
}

interface FactProps {
  icon: IconName;
  name: string;
  label: string;
  url?: string;
}

/** The address, coordinates, opening hours, phone and website, where `place` has them. */
export function PlaceFacts({ place, isResolving }: Props) {
  const styles = useStyles();
  const address = isResolving ? PLACE_STRINGS.findingAddress : place.address;
  const hasCoordinates = place.category === DROPPED_PIN_CATEGORY_ID || !address;
  const openingHours = formatOpeningHours(place.openingHours ?? "");
  const phoneLink = getPhoneLink(place.phone ?? "");
  const websiteLink = getWebsiteLink(place.website ?? "");

  return (
    <View style={styles.facts}>
      {!!address && <Fact icon="location" name={PLACE_STRINGS.address} label={address} />}
      {hasCoordinates && (
        <Fact icon="locate" name={PLACE_STRINGS.coordinates} label={formatCoordinates(place)} />
      )}
      {!!openingHours && (
        <Fact icon="time" name={PLACE_STRINGS.openingHours} label={openingHours} />
      )}
      {phoneLink && <Fact icon="call" name={PLACE_STRINGS.phone} {...phoneLink} />}
      {websiteLink && <Fact icon="globe-outline" name={PLACE_STRINGS.website} {...websiteLink} />}
    </View>
  );
}

function Fact({ icon, name, label, url }: FactProps) {
  const styles = useStyles();
  const containerProps = { "aria-label": `${name}: ${label}`, style: styles.fact };
  const content = (
    <>
      <Icon name={icon} size={18} style={styles.icon} />
      <AppText
        selectable={!url}
        weight="semiBold"
        color={url ? "primary" : "text"}
        style={[styles.label, !!url && styles.link]}
      >
        {label}
      </AppText>
    </>
  );

  if (!url) {
    return (
      <View accessible {...containerProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="link"
      onPress={() => openURL(url).catch(() => showErrorToast(PLACE_STRINGS.linkFailedToast))}
      {...containerProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  facts: { marginHorizontal: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  fact: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    gap: 10,
    paddingVertical: SPACING.md,
  },
  icon: { marginTop: 1 },
  label: { flex: 1 },
  link: { textDecorationLine: "underline" },
}));
