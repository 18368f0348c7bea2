/** The session that is in progress when a test starts. */
export const LIVE_TITLE = 'What biological age tests really measure';

export const LONG_TITLE =
  'Multi-omic biomarkers of biological ageing in primary care: reproducibility, responsiveness to intervention, cost, and what to tell the patient who brings their own results';

export const LONG_PROFILE = {
  name: 'Prof. Maximiliana Wolkenstein-Featherstone',
  title: 'Head of Translational Geroscience and Preventive Cardiology',
  company: 'University Hospital of the Northern Baltic Coastal Region',
};

export async function getLiveSessionParams(server) {
  const { id } = await server.findSession(LIVE_TITLE);
  return { sessionId: id };
}

export async function getUserParams(server, name) {
  const { id } = await server.findUser(name);
  return { userId: id };
}
