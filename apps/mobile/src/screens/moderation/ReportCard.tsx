import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Flex";
import { Photo } from "../../components/Photo";
import { Tag } from "../../components/Tag";
import { Touchable } from "../../components/Touchable";
import { UserRow } from "../../components/UserRow";
import { formatAge } from "../../format/time";
import { REASON_LABELS, TARGET_LABELS } from "./reportLabels";
import { ReviewActions, type ReportGroupProps } from "./ReviewActions";

export function ReportCard({ group, status }: ReportGroupProps): ReactNode {
  const navigation = useNavigation();
  const { title, text, photoUrls } = group.content;
  const statusTags = (
    <Column gap={4}>
      {group.listingHidden && <Tag tone="warning" label="Hidden" />}
      {group.userSuspended && <Tag tone="danger" label="Suspended" />}
    </Column>
  );

  return (
    <Card>
      <UserRow
        user={group.targetUser}
        caption={`Reported ${TARGET_LABELS[group.targetType]}`}
        trailing={statusTags}
      />
      {photoUrls.length > 0 && (
        <Row wrap>
          {photoUrls.map((url, index) => (
            <Touchable
              key={index}
              label={`View photo ${index + 1}`}
              onPress={() => navigation.navigate("PhotoViewer", { photoUrls, initialIndex: index })}
            >
              <Photo url={url} size={76} />
            </Touchable>
          ))}
        </Row>
      )}
      <Column gap={2}>
        {title !== "" && <AppText variant="row">{title}</AppText>}
        {text !== "" && <AppText>{text}</AppText>}
      </Column>
      {group.reports.map(({ reason, detail, createdAt }, index) => (
        <Row key={index} wrap>
          <Tag tone="danger" icon="flag" label={REASON_LABELS[reason]} />
          <AppText variant="meta">
            {formatAge(createdAt)}
            {detail !== null && ` · “${detail}”`}
          </AppText>
        </Row>
      ))}
      <ReviewActions group={group} status={status} />
    </Card>
  );
}
