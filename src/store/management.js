/** What a manager does for the team, the machines and the implements. */
export function managementActions({ call, read, services }, { records }) {
  return {
    listTeam: () => read('listTeam'),

    /** A new address gets Firebase's own mail, whose link proves it and sets a password. */
    async addMember(person) {
      const { joined } = await call('addMember', person);
      if (joined) return { mailed: false };
      await services.auth.sendPasswordReset(person.email).catch((cause) => {
        const advice = 'Send it again from their page.';
        throw new Error(`${person.email} was added, but the e-mail failed. ${advice}`, { cause });
      });
      return { mailed: true };
    },

    updateMember: (member) => call('updateMember', member),
    removeMember: (id) => call('removeMember', { id }),
    createPairingCode: (machine) => call('createPairingCode', machine),
    renameMachine: (machineId, name) => call('renameMachine', { machineId, name }),
    unpairMachine: (machineId) => call('unpairMachine', { machineId }),

    async saveImplement(implement) {
      records.take('implements', [await call('saveImplement', implement)]);
    },
  };
}
