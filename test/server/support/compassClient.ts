/** The compass routes as `account` calls them. */
export const createCompassClient = (server, { token }) => ({
  createCode: async () => (await server.request('POST', '/invites', { token })).body.code,
  acceptCode: (code, ip?) => server.request('POST', '/invites/accept', { token, body: { code }, ip }),
  fetchCompass: async (locale = 'en') => (await server.request('GET', `/compass?locale=${locale}`, { token })).body,
  endLink: () => server.request('DELETE', '/link', { token })
});

export const linkAccounts = async (server, inviter, invitee) => {
  const code = await createCompassClient(server, inviter).createCode();
  const { status } = await createCompassClient(server, invitee).acceptCode(code);
  if (status !== 204) throw new Error(`POST /invites/accept returned status ${status}.`);
};
