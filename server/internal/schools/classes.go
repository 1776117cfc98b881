package schools

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/children"
	"fanous/server/internal/database"
	"fanous/server/internal/jobs"
)

const (
	maxClassNameLength  = 40
	maxClassesPerSchool = 300
	maxGrade            = 12
)

// CreateClass returns the existing class when request.ID is already one of the caller's.
func (s *Service) CreateClass(ctx context.Context, caller auth.Principal, request api.CreateClassRequest) (class api.Class, err error) {
	name, err := api.NormalizeName("name", request.Name, maxClassNameLength)
	if err != nil {
		return class, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := LoadSchool(tx.Clauses(database.ForUpdate), caller); err != nil {
			return err
		}
		var classCount int64
		if err := tx.Table("classes").Scopes(caller.ScopeClasses).Where("id <> ?", request.ID).Count(&classCount).Error; err != nil {
			return err
		}
		if classCount >= maxClassesPerSchool {
			return api.NewLimitError("classes", maxClassesPerSchool, "classes per school")
		}
		err := tx.Exec("INSERT INTO classes (id, school_id, name, grade) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING",
			request.ID, caller.SchoolID, name, request.Grade).Error
		if err != nil {
			return err
		}
		class, err = children.LoadClass(tx, caller, request.ID)
		return err
	})
	return class, err
}

// UpdateClass changes the class alone; its students keep their grades.
func (s *Service) UpdateClass(ctx context.Context, caller auth.Principal, classID uuid.UUID, update api.ClassUpdate) (api.Class, error) {
	return s.modifyClass(ctx, caller, classID, update.Name, func(_ *gorm.DB, class *api.Class) error {
		class.Grade = api.ValueOr(update.Grade, class.Grade)
		return nil
	})
}

// PromoteClass raises the grade of the class and of each student by one.
func (s *Service) PromoteClass(ctx context.Context, caller auth.Principal, classID uuid.UUID, request api.PromoteClassRequest) (api.Class, error) {
	return s.modifyClass(ctx, caller, classID, request.Name, func(tx *gorm.DB, class *api.Class) error {
		if request.ToGrade == class.Grade {
			return nil
		}
		if request.ToGrade != class.Grade+1 {
			return api.NewInvalidFieldError("toGrade", fmt.Sprintf("must be one above the class's grade, %d", class.Grade))
		}
		class.Grade = request.ToGrade
		return tx.Table("children").Scopes(caller.ScopeChildren).Where("class_id = ? AND grade < ?", classID, maxGrade).
			Update("grade", gorm.Expr("grade + 1")).Error
	})
}

func (s *Service) modifyClass(ctx context.Context, caller auth.Principal, classID uuid.UUID, name *string, modify func(*gorm.DB, *api.Class) error) (class api.Class, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if class, err = children.LoadClass(tx.Clauses(database.ForUpdate), caller, classID); err != nil {
			return err
		}
		if class.Name, err = api.NormalizeName("name", api.ValueOr(name, class.Name), maxClassNameLength); err != nil {
			return err
		}
		if err := modify(tx, &class); err != nil {
			return err
		}
		return tx.Table("classes").Where("id = ?", classID).Updates(map[string]any{"name": class.Name, "grade": class.Grade}).Error
	})
	if err == nil {
		s.Events.PublishChange(classID)
	}
	return class, err
}

// DeleteClass deletes a class with its assignments, after moving or deleting its students.
func (s *Service) DeleteClass(ctx context.Context, caller auth.Principal, classID uuid.UUID, options api.DeleteClassParams) error {
	deleteStudents := api.ValueOr(options.DeleteStudents, false)
	if options.MoveToClassID != nil && (deleteStudents || *options.MoveToClassID == classID) {
		return api.NewInvalidFieldError("moveToClassId", "must be another class, and excludes deleteStudents")
	}
	var requests []api.DeletionRequest
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := children.LoadClass(tx.Clauses(database.ForUpdate), caller, classID); err != nil {
			return err
		}
		var studentIDs []uuid.UUID
		err := tx.Table("children").Scopes(caller.ScopeChildren).Where("class_id = ?", classID).Pluck("id", &studentIDs).Error
		switch {
		case err != nil:
		case options.MoveToClassID != nil:
			err = children.MoveStudents(tx, caller, studentIDs, *options.MoveToClassID)
		case deleteStudents:
			requests, err = children.SoftDelete(tx, caller, studentIDs)
		case len(studentIDs) > 0:
			err = api.NewInvalidFieldError("moveToClassId", "or deleteStudents is required for a class with students")
		}
		if err != nil {
			return err
		}
		return tx.Exec("DELETE FROM classes WHERE id = ?", classID).Error
	})
	if err != nil {
		return err
	}
	for _, request := range requests {
		s.Jobs.EnqueueInBackground(jobs.PurgeDeleted, request.ID)
	}
	s.Events.PublishRevocation(classID)
	if options.MoveToClassID != nil {
		s.Events.PublishChange(*options.MoveToClassID)
	}
	return nil
}

// AuthorizeFeed returns the topic that caller may follow: a parent's own, or one of the school's
// classes.
func (s *Service) AuthorizeFeed(ctx context.Context, caller auth.Principal, classID *uuid.UUID) (topicID uuid.UUID, err error) {
	switch {
	case caller.Role == auth.Child:
		return uuid.Nil, api.NewError(api.ErrorCodeForbidden, "live updates are for adults")
	case classID != nil:
		class, err := children.LoadClass(s.DB.WithContext(ctx), caller, *classID)
		return class.ID, err
	case caller.Role == auth.Parent:
		return caller.ID, nil
	default:
		return uuid.Nil, api.NewInvalidFieldError("classId", "is required of a school administrator")
	}
}
