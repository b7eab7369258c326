// SLOT
export async function assertFeature(_dependencies, _parameters) {}

export async function hasFeature(_dependencies, _parameters) {
  return true;
}
