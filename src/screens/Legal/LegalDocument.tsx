import { Fragment } from 'react';
import { AppText } from '../../components/AppText';
import { ScrollScreen } from '../../components/ScrollScreen';
import { ScreenTitle, SectionTitle } from '../../components/Titles';

export interface LegalSection {
  title: string;
  paragraphs: string[];
}

interface LegalDocumentProps {
  title: string;
  summary: string;
  sections: LegalSection[];
}

export function LegalDocument({
  title,
  summary,
  sections,
}: LegalDocumentProps) {
  return (
    <ScrollScreen>
      <ScreenTitle>{title}</ScreenTitle>
      <AppText variant="paragraph">{summary}</AppText>
      {sections.map(section => (
        <Fragment key={section.title}>
          <SectionTitle>{section.title}</SectionTitle>
          {section.paragraphs.map(paragraph => (
            <AppText key={paragraph} variant="paragraph" color="textMuted">
              {paragraph}
            </AppText>
          ))}
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
