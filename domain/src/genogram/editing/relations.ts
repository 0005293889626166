import type { GenogramRelationData, ParentType, PartnershipStatus } from '../../sync';
import type { GenogramPerson } from '../genogram';
import type { Connection, ConnectionRole, Kinship, RelativeRole } from '../kinship';

/** What a user chooses about a relation. Each qualifier is ignored for the roles that it does not apply to. */
export type RelationChoice<Role = ConnectionRole> = {
  role: Role;
  parentType: ParentType;
  partnershipStatus: PartnershipStatus;
};

/** A second relation that a new relative is likely to have. `choice.role` is what `person` is to the new relative. */
export type LinkSuggestion = {
  person: GenogramPerson;
  choice: RelationChoice<'parent' | 'partner' | 'child'>;
  isDefault: boolean;
};

export const createRelationChoice = <Role extends ConnectionRole>(
  role: Role,
  relation?: GenogramRelationData
): RelationChoice<Role> => ({
  role,
  parentType: relation?.parentType ?? 'birth',
  partnershipStatus: relation?.partnershipStatus ?? 'together'
});

/** Returns the relation in which `otherId` is the `choice.role` of `personId`. */
export const createRelationData = (personId: string, otherId: string, choice: RelationChoice): GenogramRelationData => {
  const kind = choice.role === 'child' ? 'parent' : choice.role;
  const [fromId, toId] = choice.role === 'parent' ? [otherId, personId] : [personId, otherId];
  return {
    fromId,
    toId,
    kind,
    parentType: kind === 'parent' ? choice.parentType : null,
    partnershipStatus: kind === 'partner' ? choice.partnershipStatus : null
  };
};

const isTogether = ({ relation }: Connection): boolean => (relation.partnershipStatus ?? 'together') === 'together';

/** Suggests further relations for a new `role` of `anchor`, such as the other parent of a new child. */
export const suggestLinks = (
  kinship: Kinship,
  anchor: GenogramPerson,
  role: RelativeRole,
  parentType: ParentType
): LinkSuggestion[] => {
  const getConnections = (connectionRole: ConnectionRole) =>
    kinship.getConnections(anchor).filter((connection) => connection.role === connectionRole);

  switch (role) {
    case 'parent': {
      const coParents = getConnections('parent').filter(
        ({ relation }) => (relation.parentType ?? 'birth') === parentType
      );
      const parents = kinship.getRelatives(anchor, 'parent');
      const hasSameParents = (sibling: GenogramPerson) => {
        const siblingParents = kinship.getRelatives(sibling, 'parent');
        return siblingParents.length === parents.length && parents.every((parent) => siblingParents.includes(parent));
      };
      const siblings = new Set([
        ...kinship.getRelatives(anchor, 'sibling'),
        ...parents.flatMap((parent) => kinship.getRelatives(parent, 'child'))
      ]);
      siblings.delete(anchor);
      parents.forEach((parent) => siblings.delete(parent));
      return [
        ...coParents.map(({ otherPerson }) => ({
          person: otherPerson,
          choice: createRelationChoice('partner'),
          isDefault: coParents.length === 1
        })),
        ...[...siblings].map((person) => ({
          person,
          choice: { ...createRelationChoice('child'), parentType },
          isDefault: parentType === 'birth' && hasSameParents(person)
        }))
      ];
    }
    case 'child': {
      const partners = getConnections('partner');
      const likelyParents = partners.length === 1 ? partners : partners.filter(isTogether);
      return partners.map((partner) => ({
        person: partner.otherPerson,
        choice: { ...createRelationChoice('parent'), parentType },
        isDefault: likelyParents.length === 1 && likelyParents.includes(partner)
      }));
    }
    case 'sibling': {
      const parents = getConnections('parent');
      return parents.map(({ otherPerson, relation }) => ({
        person: otherPerson,
        choice: { ...createRelationChoice('parent'), parentType },
        isDefault: parents.length <= 2 || (relation.parentType ?? 'birth') === parentType
      }));
    }
    case 'partner':
      return kinship
        .getRelatives(anchor, 'child')
        .filter((child) => kinship.getRelatives(child, 'parent').length === 1)
        .map((person) => ({ person, choice: createRelationChoice('child'), isDefault: false }));
  }
};
