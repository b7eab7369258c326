// The seeded member's last three years are already recorded, so only the older trips are new.
const SAMPLE_YEARS_AGO = [4, 1];
const SAMPLE_TRIPS = [
  { monthIndex: 1, dayCount: 9, position: { latitude: 35.6762, longitude: 139.6503 } },
  { monthIndex: 3, dayCount: 5, position: { latitude: 41.8902, longitude: 12.4922 } },
  { monthIndex: 5, dayCount: 1, position: { latitude: -22.9519, longitude: -43.2105 } },
  { monthIndex: 7, dayCount: 14, position: { latitude: 37.9715, longitude: 23.7257 } },
];

/** Returns one photo a day from one year's trips to Tokyo, Rome, Rio de Janeiro and Athens. */
function createSamplePhotos(yearsAgo) {
  const year = new Date().getFullYear() - yearsAgo;
  return SAMPLE_TRIPS.flatMap(({ monthIndex, dayCount, position }) =>
    Array.from({ length: dayCount }, (_, dayIndex) => ({
      position,
      timestampMs: Date.UTC(year, monthIndex, 10 + dayIndex, 11),
    })),
  );
}

/** `configure` changes the state below. photos: `[{ timestampMs, position }]` by ascending time. */
export function createFakePhotoLibrary() {
  const state = {
    access: "all",
    photos: SAMPLE_YEARS_AGO.flatMap(createSamplePhotos),
    readDelayMs: 0,
  };

  return {
    requestAccess: async () => state.access,
    listPhotos: async ({ startTimeMs, offset, limit }) =>
      state.photos
        .map(({ timestampMs }, index) => ({ id: index, timestampMs }))
        .filter((photo) => photo.timestampMs >= startTimeMs)
        .slice(offset, offset + limit),
    async readPosition(photoId) {
      await new Promise((resolve) => setTimeout(resolve, state.readDelayMs));
      return state.photos[photoId]?.position ?? null;
    },

    configure(changes) {
      Object.assign(state, changes);
    },
  };
}
