// A phone runs one copy of the app, so this one always has the stored data to itself.
export async function claimStorage(_onLost: () => void): Promise<boolean> {
  return true;
}
