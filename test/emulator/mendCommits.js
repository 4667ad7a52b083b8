// If a listener closes during a commit, the Firestore emulator stores the commit but answers UNKNOWN,
// and the other listeners of those documents hear nothing until the next write. Firestore itself
// tells every listener, so importing this makes that next write at once.

import { FieldValue, GrpcStatus, WriteBatch } from 'firebase-admin/firestore';

const written = new WeakMap();
const { prototype } = WriteBatch;

for (const method of ['create', 'set', 'update']) {
  const write = prototype[method];
  prototype[method] = function (ref, ...rest) {
    if (!written.has(this)) written.set(this, []);
    written.get(this).push(ref);
    return write.call(this, ref, ...rest);
  };
}

const { commit } = prototype;
prototype.commit = function () {
  return commit.call(this).catch((error) => {
    if (error.code !== GrpcStatus.UNKNOWN) throw error;
    const touch = (ref) => ref.update({ retold: FieldValue.increment(1) });
    return Promise.all((written.get(this) ?? []).map(touch));
  });
};
