/** Returns the cell style and the text colour token for one of classifyDay's kinds. */
export function getDayAppearance(kind, colors) {
  const appearances = {
    present: { textColor: "onPrimary", style: { backgroundColor: colors.primary } },
    travel: { textColor: "text", style: { backgroundColor: colors.primarySoft } },
    planned: {
      textColor: "primary",
      style: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.primary },
    },
    unassigned: {
      textColor: "warning",
      style: { borderWidth: 1, borderColor: colors.warning, backgroundColor: colors.warningTint },
    },
  };
  return appearances[kind] ?? { textColor: "text" };
}
